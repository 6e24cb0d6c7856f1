import type { BiometricUnit, GlucoseUnit, Measurement, WeightUnit } from './biometric';

/** The user's preferences satisfy this. */
export interface DisplayUnits {
  weightUnit: WeightUnit;
  glucoseUnit: GlucoseUnit;
}

/** The size of each unit in kg (weight) or mmol/L (glucose). */
const BASE_UNIT_FACTORS: Record<BiometricUnit, number> = {
  kg: 1,
  lb: 0.45359237,
  'mmol/L': 1,
  'mg/dL': 0.0555,
};

/** `sourceUnit` and `targetUnit` must measure the same quantity. The result is not rounded. */
export function convertBiometricValue(
  value: number,
  sourceUnit: BiometricUnit,
  targetUnit: BiometricUnit,
): number {
  if (sourceUnit === targetUnit) return value;
  return (value * BASE_UNIT_FACTORS[sourceUnit]) / BASE_UNIT_FACTORS[targetUnit];
}

export function getDisplayUnit(type: 'weight' | 'glucose', units: DisplayUnits): BiometricUnit {
  return type === 'weight' ? units.weightUnit : units.glucoseUnit;
}

/** One value in the display unit, or the systolic and the diastolic pressure. */
export function getDisplayValues(measurement: Measurement, units: DisplayUnits): number[] {
  if (measurement.type === 'bp') return [measurement.systolic, measurement.diastolic];
  const displayUnit = getDisplayUnit(measurement.type, units);
  return [convertBiometricValue(measurement.value, measurement.unit, displayUnit)];
}
