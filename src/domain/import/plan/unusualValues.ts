import { findPlausibilityIssue } from '../../biometrics/findPlausibilityIssue';
import type { Compound } from '../../compound/compound';
import { isFutureTime, isUnusualAmount } from '../../dose/doseRules';
import type { BiometricRecord, DoseRecord } from '../importRecord';

// The forms question or refuse these values. An import keeps them, and the preview lists them.

export function isUnusualDose(record: DoseRecord, compound: Compound, now: Date): boolean {
  return (
    isUnusualAmount(record.amountMicros, compound) || isFutureTime(new Date(record.takenAt), now)
  );
}

export function isUnusualBiometric({ content, recordedAt }: BiometricRecord, now: Date): boolean {
  const isImplausible = content.type !== 'note' && findPlausibilityIssue(content) !== null;
  return isImplausible || isFutureTime(new Date(recordedAt), now);
}
