import { isLocked, isLockedOnDate, type LockPeriod } from '../entitlement/lockPeriod';
import { getDoseInstant, getSlotTime } from '../schedule/doseTime';
import { expandSchedule, findNextDose } from '../schedule/expandSchedule';
import type { ExpectedDose, ScheduleVersion } from '../schedule/scheduleVersion';
import { SLOTS, type SlotTimes } from '../schedule/slot';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { toLocalDate, type DateRange } from '../time/localDate';
import type { DoseLog } from './doseLog';
import { matchDoseLogs } from './matchDoseLogs';
import { isOpenDose, type DoseState, type ScheduledDose } from './scheduledDose';

const OVERDUE_DELAY_MS = HOUR_MS;

/** The longest time for which an unlogged dose stays on Today. */
export const MAX_CARRY_OVER_DAYS = 14;

interface ResolveOptions {
  compoundId: string;
  /** Must include superseded versions and all later planned steps. */
  versions: readonly ScheduleVersion[];
  logs: readonly DoseLog[];
  lockPeriods: readonly LockPeriod[];
  range: DateRange;
  slotTimes: SlotTimes;
  now: Date;
}

function getVersion(versions: readonly ScheduleVersion[], dose: ExpectedDose): ScheduleVersion {
  const version = versions.find(({ id }) => id === dose.scheduleVersionId);
  if (!version) throw new Error(`versions has no entry with id ${dose.scheduleVersionId}`);
  return version;
}

/**
 * Whether the dose was added after its time had passed. An edit does not excuse a dose that the
 * schedule already expected on that date, in the same slot or in one that the edit removed.
 */
function predatesSchedule(versions: readonly ScheduleVersion[], dose: ExpectedDose, dueAt: string) {
  if (getVersion(versions, dose).validFrom <= dueAt) return false;
  const listSlots = (source: readonly ScheduleVersion[]) =>
    expandSchedule(source, { startDate: dose.date, endDate: dose.date }).map(({ slot }) => slot);
  const earlierSlots = listSlots(versions.filter(({ validFrom }) => validFrom <= dueAt));
  const slots = listSlots(versions);
  const removedCount = earlierSlots.filter((slot) => !slots.includes(slot)).length;
  const newSlots = slots.filter((slot) => !earlierSlots.includes(slot));
  // The latest new slots take the place of the removed ones.
  return newSlots.reverse().slice(removedCount).includes(dose.slot);
}

/** Whether an unlogged dose from an earlier day is still short of halfway to the next one. */
function isCarriedOver(options: ResolveOptions, dose: ExpectedDose, dueAtMs: number): boolean {
  const { versions, slotTimes, now } = options;
  const elapsedMs = now.getTime() - dueAtMs;
  if (elapsedMs >= MAX_CARRY_OVER_DAYS * DAY_MS) return false;
  const nextDose = findNextDose(
    versions,
    dose.date,
    ({ date, slot }) => date > dose.date || SLOTS.indexOf(slot) > SLOTS.indexOf(dose.slot),
  );
  if (!nextDose) return elapsedMs < DAY_MS;
  const nextDueAt = getDoseInstant(getVersion(versions, nextDose), nextDose, slotTimes);
  return elapsedMs < (nextDueAt.getTime() - dueAtMs) / 2;
}

function getDoseState(options: ResolveOptions, dose: Omit<ScheduledDose, 'state'>): DoseState {
  if (dose.log) return dose.log.status;
  const { now } = options;
  const dueAtMs = Date.parse(dose.dueAt);
  if (now.getTime() < dueAtMs) return 'upcoming';
  if (dose.date < toLocalDate(now) && !isCarriedOver(options, dose, dueAtMs)) return 'missed';
  return dose.isExempt || now.getTime() < dueAtMs + OVERDUE_DELAY_MS ? 'due' : 'overdue';
}

/**
 * One compound's expected doses in `range`, with their logs and states. Omits the unlogged exempt
 * doses of earlier days, and the open doses of a locked compound.
 */
export function resolveDoses(options: ResolveOptions): ScheduledDose[] {
  const { compoundId, versions, logs, lockPeriods, range, slotTimes, now } = options;
  const today = toLocalDate(now);
  const isCompoundLocked = isLocked(lockPeriods, compoundId);

  const timedDoses = expandSchedule(versions, range).map((dose) => {
    const version = getVersion(versions, dose);
    const dueAt = getDoseInstant(version, dose, slotTimes).toISOString();
    const isExempt =
      isLockedOnDate(lockPeriods, compoundId, dose.date) || predatesSchedule(versions, dose, dueAt);
    const time = getSlotTime(version, dose.slot, slotTimes);
    return { ...dose, compoundId, time, dueAt, isExempt };
  });

  return matchDoseLogs(timedDoses, logs)
    .filter((dose) => dose.log || !dose.isExempt || dose.date >= today)
    .map((dose) => ({ ...dose, state: getDoseState(options, dose) }))
    .filter((dose) => !(isCompoundLocked && isOpenDose(dose)));
}
