import type { BiometricContent, BiometricType, Measurement } from '@/domain/biometrics/biometric';
import {
  getDisplayUnit,
  getDisplayValues,
  type DisplayUnits,
} from '@/domain/biometrics/biometricUnits';
import { countDaysBetween, type LocalDate } from '@/domain/time/localDate';

import type { Formatter } from './createFormatter';
import { formatRelativeDate, formatShortDate } from './formatDate';

export const BIOMETRIC_LABELS: Record<BiometricType, string> = {
  weight: 'Weight',
  glucose: 'Glucose',
  bp: 'Blood pressure',
  note: 'Note',
};

function getDecimalPlaces(unit: string): number {
  return unit === 'mg/dL' || unit === 'mmHg' ? 0 : 1;
}

/** "88.4" or "121/78", rounded as is usual for `unit`. */
export function formatBiometricValues(
  values: readonly number[],
  unit: string,
  formatter: Formatter,
): string {
  return values.map((value) => formatter.formatNumber(value, getDecimalPlaces(unit))).join('/');
}

/** "−5.8", "+3/−2" or "0" */
export function formatBiometricChange(
  changes: readonly number[],
  unit: string,
  formatter: Formatter,
): string {
  return changes
    .map((change) => {
      const text = formatBiometricValues([change], unit, formatter);
      return change > 0 && text !== '0' ? `+${text}` : text;
    })
    .join('/');
}

/** "88.45 kg" or "121/78 mmHg", exactly as entered. */
export function formatEnteredMeasurement(measurement: Measurement, formatter: Formatter): string {
  return measurement.type === 'bp'
    ? `${formatBiometricValues([measurement.systolic, measurement.diastolic], 'mmHg', formatter)} mmHg`
    : `${formatter.formatNumber(measurement.value)} ${measurement.unit}`;
}

/** A measurement in the display unit, or the text of a note. Only a converted value is rounded. */
export function formatBiometric(
  biometric: BiometricContent,
  units: DisplayUnits,
  formatter: Formatter,
): string {
  if (biometric.type === 'note') return biometric.text;
  if (biometric.type === 'bp' || biometric.unit === getDisplayUnit(biometric.type, units)) {
    return formatEnteredMeasurement(biometric, formatter);
  }
  const unit = getDisplayUnit(biometric.type, units);
  return `${formatBiometricValues(getDisplayValues(biometric, units), unit, formatter)} ${unit}`;
}

/** "today", "yesterday" or "11 Jan", for use inside a sentence. */
export function formatRecentDate(date: LocalDate, today: LocalDate): string {
  const isRecent = Math.abs(countDaysBetween(date, today)) <= 1;
  return isRecent ? formatRelativeDate(date, today).toLowerCase() : formatShortDate(date, today);
}
