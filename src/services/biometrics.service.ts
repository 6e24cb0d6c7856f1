import {
  hasBiometricAt,
  selectBiometric,
  selectBiometricsByDate,
  selectFirstBiometricDate,
  selectLatestBiometrics,
} from '@/db/queries/biometrics.queries';
import { deleteRecord, insertRecord, updateRecord } from '@/db/records';
import { runInTransaction } from '@/db/runInTransaction';
import { biometrics } from '@/db/schema/biometrics';
import { BIOMETRIC_TYPES, type Biometric, type BiometricType } from '@/domain/biometrics/biometric';
import type { BiometricInput } from '@/domain/biometrics/biometricRules';
import type { DateRange } from '@/domain/time/localDate';
import { toRecordedTime } from '@/domain/time/toRecordedTime';
import { getUtcOffsetMinutes, toInstant } from '@/domain/time/wallClock';

import type { ServiceContext } from './context';

const SPARKLINE_ENTRY_COUNT = 12;

/**
 * Type and instant are the import's duplicate key, so a second entry in one minute moves to the
 * next free second; otherwise importing an export would drop it.
 */
function resolveTiming({ db }: ServiceContext, { type, date, time }: BiometricInput) {
  const instant = toInstant(date, time);
  while (hasBiometricAt(db, type, instant.toISOString()))
    instant.setTime(instant.getTime() + 1_000);
  return {
    recordedAt: instant.toISOString(),
    localDate: date,
    utcOffsetMinutes: getUtcOffsetMinutes(instant),
  };
}

export function createBiometric(context: ServiceContext, input: BiometricInput): Biometric {
  const { date: _date, time: _time, ...content } = input;
  const biometric = { ...content, ...resolveTiming(context, input), id: context.createId() };
  insertRecord(context, biometrics, biometric);
  return biometric;
}

/** An unchanged date and time keep the stored instant, even in another time zone. */
export function updateBiometric(
  context: ServiceContext,
  { id, input }: { id: string; input: BiometricInput },
): void {
  const { date, time, ...content } = input;
  runInTransaction(context.db, () => {
    const { localDate, recordedAt, utcOffsetMinutes } = selectBiometric(context.db, id);
    const isSameTime = date === localDate && time === toRecordedTime(recordedAt, utcOffsetMinutes);
    const timing = isSameTime ? {} : resolveTiming(context, input);
    updateRecord(context, biometrics, id, { ...content, ...timing });
  });
}

/** Returns the deleted entry, for `restoreBiometric`. */
export function deleteBiometric(context: ServiceContext, id: string): Biometric {
  const biometric = selectBiometric(context.db, id);
  deleteRecord(context, biometrics, id);
  return biometric;
}

export function restoreBiometric(context: ServiceContext, biometric: Biometric): void {
  insertRecord(context, biometrics, biometric);
}

export function listBiometricsByDate({ db }: ServiceContext, range: DateRange): Biometric[] {
  return selectBiometricsByDate(db, range);
}

export function listLatestBiometrics(
  { db }: ServiceContext,
  { type, limit }: { type: BiometricType; limit: number },
): Biometric[] {
  return selectLatestBiometrics(db, type, limit);
}

export interface BiometricSummary {
  type: BiometricType;
  latestEntry: Biometric;
  /** Newest first. */
  recentEntries: Biometric[];
  /** From the first entry to the latest. */
  dateRange: DateRange;
}

/** One summary for each type that has an entry. */
export function getBiometricOverview({ db }: ServiceContext): BiometricSummary[] {
  return BIOMETRIC_TYPES.flatMap((type) => {
    const recentEntries = selectLatestBiometrics(db, type, SPARKLINE_ENTRY_COUNT);
    const [latestEntry] = recentEntries;
    const startDate = selectFirstBiometricDate(db, type);
    if (!latestEntry || !startDate) return [];
    return {
      type,
      latestEntry,
      recentEntries,
      dateRange: { startDate, endDate: latestEntry.localDate },
    };
  });
}
