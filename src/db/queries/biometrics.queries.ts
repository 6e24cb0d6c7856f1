import { and, between, desc, eq } from 'drizzle-orm';

import type { Biometric, BiometricType } from '@/domain/biometrics/biometric';
import type { DateRange, LocalDate } from '@/domain/time/localDate';
import type { IsoInstant } from '@/domain/time/wallClock';

import type { Database } from '../database';
import { createRecordNotFoundError } from '../records';
import { biometrics } from '../schema/biometrics';

/** Drops the columns that the row's type does not use. */
export function toBiometric(row: typeof biometrics.$inferSelect): Biometric {
  const { updatedAt: _updatedAt, value, unit, systolic, diastolic, ...common } = row;
  if (row.type === 'note') return common as Biometric;
  return {
    ...common,
    ...(row.type === 'bp' ? { systolic, diastolic } : { value, unit }),
  } as Biometric;
}

/** Throws `recordNotFound` for an unknown id. */
export function selectBiometric(db: Database, id: string): Biometric {
  const row = db.select().from(biometrics).where(eq(biometrics.id, id)).get();
  if (!row) throw createRecordNotFoundError(biometrics, id);
  return toBiometric(row);
}

/** Newest first. */
export function selectLatestBiometrics(
  db: Database,
  type: BiometricType,
  limit: number,
): Biometric[] {
  return db
    .select()
    .from(biometrics)
    .where(eq(biometrics.type, type))
    .orderBy(desc(biometrics.recordedAt))
    .limit(limit)
    .all()
    .map(toBiometric);
}

/** Entries of every type, oldest first. */
export function selectBiometricsByDate(
  db: Database,
  { startDate, endDate }: DateRange,
): Biometric[] {
  return db
    .select()
    .from(biometrics)
    .where(between(biometrics.localDate, startDate, endDate))
    .orderBy(biometrics.localDate, biometrics.recordedAt)
    .all()
    .map(toBiometric);
}

export function selectFirstBiometricDate(db: Database, type: BiometricType): LocalDate | undefined {
  return db
    .select({ localDate: biometrics.localDate })
    .from(biometrics)
    .where(eq(biometrics.type, type))
    .orderBy(biometrics.recordedAt)
    .limit(1)
    .get()?.localDate;
}

export function hasBiometricAt(db: Database, type: BiometricType, recordedAt: IsoInstant): boolean {
  const condition = and(eq(biometrics.type, type), eq(biometrics.recordedAt, recordedAt));
  return db.select({ id: biometrics.id }).from(biometrics).where(condition).get() !== undefined;
}
