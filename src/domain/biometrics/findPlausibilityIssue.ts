import type { Measurement } from './biometric';
import { convertBiometricValue } from './biometricUnits';

export type PlausibilityIssue = 'tooLow' | 'tooHigh' | 'diastolicNotBelowSystolic';

function checkBounds(value: number, min: number, max: number): PlausibilityIssue | null {
  if (value < min) return 'tooLow';
  return value > max ? 'tooHigh' : null;
}

/** Detects a likely typing or unit error. The bounds are not medical reference ranges. */
export function findPlausibilityIssue(measurement: Measurement): PlausibilityIssue | null {
  switch (measurement.type) {
    case 'weight':
      return checkBounds(convertBiometricValue(measurement.value, measurement.unit, 'kg'), 25, 320);
    case 'glucose':
      return checkBounds(
        convertBiometricValue(measurement.value, measurement.unit, 'mg/dL'),
        25,
        650,
      );
    case 'bp':
      if (measurement.diastolic >= measurement.systolic) return 'diastolicNotBelowSystolic';
      return (
        checkBounds(measurement.systolic, 60, 260) ?? checkBounds(measurement.diastolic, 30, 160)
      );
  }
}
