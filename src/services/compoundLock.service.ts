import { z } from 'zod/v3';

import { selectCompounds } from '@/db/queries/compound.queries';
import { selectLastTakenLog } from '@/db/queries/history.queries';
import { selectLockPeriods } from '@/db/queries/lockPeriod.queries';
import { createRecordNotFoundError, insertRecord, updateRecord } from '@/db/records';
import { runInTransaction } from '@/db/runInTransaction';
import { compounds } from '@/db/schema/compounds';
import { lockPeriods } from '@/db/schema/lockPeriods';
import { compareText } from '@/domain/compareText';
import type { CompoundColor } from '@/domain/compound/compound';
import { isLocked, type LockPeriod } from '@/domain/entitlement/lockPeriod';
import { toLocalDate } from '@/domain/time/localDate';
import type { IsoInstant } from '@/domain/time/wallClock';

import type { ServiceContext } from './context';
import { createUpgradeRequiredError, isFeatureAllowed } from './entitlement.service';
import { defineStoredValue } from './storedValue';

/** The compound that the free tier keeps unlocked. Stored so that later imports cannot change it. */
export const storedUnlockedId = defineStoredValue('unlockedCompoundId', z.string().optional());

interface CompoundLockState {
  id: string;
  name: string;
  color: CompoundColor;
  lastTakenAt: IsoInstant | null;
  isLocked: boolean;
}

export function listLockPeriods({ db }: ServiceContext): LockPeriod[] {
  return selectLockPeriods(db);
}

export function assertCompoundUnlocked(context: ServiceContext, compoundId: string): void {
  if (!isLocked(listLockPeriods(context), compoundId)) return;
  throw createUpgradeRequiredError(
    'multipleCompounds',
    'This compound is locked, because the free plan covers one. Make it your active compound in Settings, under Subscription, or get Vialnote Pro.',
  );
}

function listActiveCompounds({ db }: ServiceContext) {
  return selectCompounds(db).filter(({ isArchived }) => !isArchived);
}

/** Every non-archived compound, oldest first. */
export function listCompoundLocks(context: ServiceContext): CompoundLockState[] {
  const periods = listLockPeriods(context);
  return listActiveCompounds(context).map(({ id, name, color }) => ({
    id,
    name,
    color,
    lastTakenAt: selectLastTakenLog(context.db, id)?.takenAt ?? null,
    isLocked: isLocked(periods, id),
  }));
}

/** The most recently dosed compound. One that is not locked yet precedes it, as after a restore. */
function findDefaultUnlockedId(context: ServiceContext): string | undefined {
  return listCompoundLocks(context).sort(
    (first, second) =>
      Number(first.isLocked) - Number(second.isLocked) ||
      compareText(second.lastTakenAt ?? '', first.lastTakenAt ?? ''),
  )[0]?.id;
}

function resolveLockedIds(context: ServiceContext): string[] {
  if (isFeatureAllowed(context, 'multipleCompounds')) {
    storedUnlockedId.remove(context);
    return [];
  }
  const activeIds = listActiveCompounds(context).map(({ id }) => id);
  let unlockedId = storedUnlockedId.read(context);
  if (unlockedId === undefined || !activeIds.includes(unlockedId)) {
    unlockedId = findDefaultUnlockedId(context);
    if (unlockedId) storedUnlockedId.write(context, unlockedId);
  }
  return activeIds.filter((id) => id !== unlockedId);
}

/**
 * Reconciles the open lock periods with the tier. Idempotent. Call it after a change to the
 * entitlement or the set of non-archived compounds, and after receiving lock periods.
 */
export function applyCompoundLocks(context: ServiceContext): void {
  const { db, clock, createId } = context;
  const today = toLocalDate(clock.getNow());
  runInTransaction(db, () => {
    const lockedIds = resolveLockedIds(context);
    const periods = selectLockPeriods(db);
    for (const { id, compoundId, endDate } of periods) {
      if (endDate !== null || lockedIds.includes(compoundId)) continue;
      updateRecord(context, lockPeriods, id, { endDate: today });
    }
    for (const compoundId of lockedIds) {
      if (isLocked(periods, compoundId)) continue;
      insertRecord(context, lockPeriods, { id: createId(), compoundId, startDate: today });
    }
  });
}

export function chooseUnlockedCompound(context: ServiceContext, compoundId: string): void {
  if (!listActiveCompounds(context).some(({ id }) => id === compoundId)) {
    throw createRecordNotFoundError(compounds, compoundId);
  }
  storedUnlockedId.write(context, compoundId);
  applyCompoundLocks(context);
}
