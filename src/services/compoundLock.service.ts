import { z } from 'zod/v3';

import { selectLastTakenLog } from '@/db/queries/history.queries';
import {
  closeLockPeriods,
  openLockPeriods,
  selectActiveCompounds,
  selectLockPeriods,
} from '@/db/queries/lockPeriod.queries';
import { createRecordNotFoundError } from '@/db/records';
import { runInTransaction } from '@/db/runInTransaction';
import { compounds } from '@/db/schema/compounds';
import type { CompoundColor } from '@/domain/compound/compound';
import { isLocked, type LockPeriod } from '@/domain/entitlement/lockPeriod';
import { toLocalDate } from '@/domain/time/localDate';
import type { IsoInstant } from '@/domain/time/wallClock';

import type { ServiceContext } from './context';
import { createUpgradeRequiredError, isFeatureAllowed } from './entitlement.service';
import { defineStoredValue } from './storedValue';

/** The compound that the free tier keeps unlocked. Stored so that later imports cannot change it. */
const storedUnlockedId = defineStoredValue('unlockedCompoundId', z.string().optional());

export interface CompoundLockState {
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

/** Without any taken dose, the first of `compoundIds` is returned. */
function findMostRecentlyDosedId({ db }: ServiceContext, compoundIds: string[]) {
  return compoundIds
    .map((id) => ({ id, lastTakenAt: selectLastTakenLog(db, id)?.takenAt ?? '' }))
    .sort((first, second) => second.lastTakenAt.localeCompare(first.lastTakenAt))[0]?.id;
}

function resolveLockedIds(context: ServiceContext): string[] {
  if (isFeatureAllowed(context, 'multipleCompounds')) {
    storedUnlockedId.remove(context);
    return [];
  }
  const activeIds = selectActiveCompounds(context.db).map(({ id }) => id);
  let unlockedId = storedUnlockedId.read(context);
  if (unlockedId === undefined || !activeIds.includes(unlockedId)) {
    unlockedId = findMostRecentlyDosedId(context, activeIds);
    if (unlockedId) storedUnlockedId.write(context, unlockedId);
  }
  return activeIds.filter((id) => id !== unlockedId);
}

/**
 * Brings the locks in line with the tier. Idempotent. Call it whenever the set of non-archived
 * compounds or the entitlement has changed.
 */
export function applyCompoundLocks(context: ServiceContext): void {
  const { db, clock } = context;
  const today = toLocalDate(clock.getNow());
  runInTransaction(db, () => {
    const expectedIds = resolveLockedIds(context);
    const currentIds = selectLockPeriods(db)
      .filter(({ endDate }) => endDate === null)
      .map(({ compoundId }) => compoundId);
    const idsToUnlock = currentIds.filter((id) => !expectedIds.includes(id));
    const idsToLock = expectedIds.filter((id) => !currentIds.includes(id));
    closeLockPeriods(db, idsToUnlock, today);
    openLockPeriods(db, idsToLock, today);
  });
}

export function chooseUnlockedCompound(context: ServiceContext, compoundId: string): void {
  if (!selectActiveCompounds(context.db).some(({ id }) => id === compoundId)) {
    throw createRecordNotFoundError(compounds, compoundId);
  }
  storedUnlockedId.write(context, compoundId);
  applyCompoundLocks(context);
}

/** Every non-archived compound, oldest first. */
export function listCompoundLocks(context: ServiceContext): CompoundLockState[] {
  const periods = listLockPeriods(context);
  return selectActiveCompounds(context.db).map((compound) => ({
    ...compound,
    lastTakenAt: selectLastTakenLog(context.db, compound.id)?.takenAt ?? null,
    isLocked: isLocked(periods, compound.id),
  }));
}
