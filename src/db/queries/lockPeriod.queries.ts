import { and, asc, eq, inArray, isNull } from 'drizzle-orm';

import type { LockPeriod } from '@/domain/entitlement/lockPeriod';
import type { LocalDate } from '@/domain/time/localDate';

import type { Database } from '../database';
import { compounds } from '../schema/compounds';
import { lockPeriods } from '../schema/lockPeriods';

export function selectLockPeriods(db: Database): LockPeriod[] {
  const { compoundId, startDate, endDate } = lockPeriods;
  return db.select({ compoundId, startDate, endDate }).from(lockPeriods).all();
}

export function openLockPeriods(db: Database, compoundIds: string[], startDate: LocalDate): void {
  for (const compoundId of compoundIds) {
    db.insert(lockPeriods).values({ compoundId, startDate }).run();
  }
}

export function closeLockPeriods(db: Database, compoundIds: string[], endDate: LocalDate): void {
  if (compoundIds.length === 0) return;
  db.update(lockPeriods)
    .set({ endDate })
    .where(and(inArray(lockPeriods.compoundId, compoundIds), isNull(lockPeriods.endDate)))
    .run();
}

/** Non-archived compounds, oldest first. */
export function selectActiveCompounds(db: Database) {
  return db
    .select({ id: compounds.id, name: compounds.name, color: compounds.color })
    .from(compounds)
    .where(eq(compounds.isArchived, false))
    .orderBy(asc(compounds.createdAt), asc(compounds.id))
    .all();
}
