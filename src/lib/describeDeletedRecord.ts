import type { DeletedRecord } from '@/domain/backup/backup';
import type { Biometric } from '@/domain/biometrics/biometric';
import type { DoseUnit } from '@/domain/compound/compound';
import { toLocalDate, type LocalDate } from '@/domain/time/localDate';

import type { Formatter } from './createFormatter';
import { BIOMETRIC_LABELS, formatEnteredMeasurement } from './formatBiometric';
import { formatShortDate } from './formatDate';
import { formatCount, joinDetails } from './formatText';
import { RECORD_LABELS } from './recordLabels';

const MAX_TITLE_LENGTH = 80;

/** The fields by which the user recognises a record. Each table has some of them. */
interface DescriptiveFields {
  name?: string;
  title?: string;
  text?: string | null;
  labName?: string | null;
  displayName?: string;
  localDate?: LocalDate;
  effectiveDate?: LocalDate;
  date?: LocalDate;
  createdAt?: string;
}

function describeValue({ tableName, record }: DeletedRecord, formatter: Formatter) {
  if (tableName === 'dose_logs') {
    const amount = formatter.formatAmount(record.amountMicros as number, record.unit as DoseUnit);
    return record.status === 'skipped' ? 'Skipped' : amount;
  }
  const biometric = record as unknown as Biometric;
  if (tableName !== 'biometrics' || biometric.type === 'note') return null;
  return formatEnteredMeasurement(biometric, formatter);
}

export function describeDeletedRecord(
  deleted: DeletedRecord,
  formatter: Formatter,
  today: LocalDate,
) {
  const { tableName, record, compoundName, dependentCount } = deleted;
  const fields = record as DescriptiveFields;
  const label =
    tableName === 'biometrics'
      ? BIOMETRIC_LABELS[record.type as Biometric['type']]
      : RECORD_LABELS[tableName].replace(/^./, (letter) => letter.toUpperCase());
  const name =
    compoundName ??
    fields.name ??
    fields.title ??
    fields.labName ??
    fields.displayName ??
    fields.text;
  const date =
    fields.localDate ??
    fields.effectiveDate ??
    fields.date ??
    (fields.createdAt && toLocalDate(new Date(fields.createdAt)));
  const isLong = name && name.length > MAX_TITLE_LENGTH;
  return {
    title: isLong ? `${name.slice(0, MAX_TITLE_LENGTH)}…` : name || label,
    description: joinDetails(
      name && label,
      describeValue(deleted, formatter),
      date && formatShortDate(date, today),
      dependentCount > 0 &&
        formatCount(dependentCount, tableName === 'lab_reports' ? 'result' : 'item'),
    ),
  };
}
