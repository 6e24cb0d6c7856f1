import type { Biometric } from '../../biometrics/biometric';
import type { BiometricRecord } from '../importRecord';
import { classifyEntries, createStoredRecordFilter } from './classifyEntries';
import { createTimedIdDeriver } from './deriveId';
import type { PlannedEntry, StoredData } from './importPlan';

function getMeasuredText(biometric: Biometric): string {
  if (biometric.type === 'note') return '';
  return biometric.type === 'bp'
    ? `${biometric.systolic}/${biometric.diastolic}`
    : `${biometric.value} ${biometric.unit}`;
}

export function planBiometrics(
  records: readonly BiometricRecord[],
  stored: StoredData,
): PlannedEntry<Biometric>[] {
  if (records.length === 0) return [];
  const deriveTimedId = createTimedIdDeriver();
  const candidates = records.map((record) => {
    const { content, recordedAt, localDate, utcOffsetMinutes } = record;
    const id = deriveTimedId(recordedAt, 'biometric', content.type);
    const row: Biometric = { ...content, id, recordedAt, localDate, utcOffsetMinutes };
    return { record, row };
  });
  const filter = createStoredRecordFilter(candidates, ({ recordedAt }) => recordedAt);
  return classifyEntries(candidates, stored.listBiometrics(filter), {
    getKey: ({ type, recordedAt }) => `${type} ${recordedAt}`,
    isSameContent: (left, right) =>
      left.text === right.text && getMeasuredText(left) === getMeasuredText(right),
  });
}
