import { groupBy } from '../groupBy';
import type { Slot } from '../schedule/slot';
import { MINUTE_MS } from '../time/durations';
import type { LocalDate } from '../time/localDate';
import type { WallClockTime } from '../time/wallClock';
import type { DoseLog } from './doseLog';

export interface DoseIdentity {
  compoundId: string;
  date: LocalDate;
  slot: Slot;
}

type MatchableDose = DoseIdentity & { time: WallClockTime };

export interface MatchedLogs {
  /** The log that decides the dose's state: the earliest taken one, otherwise the earliest skip. */
  log: DoseLog | null;
  /** Further logs of the same slot, as when two phones logged it offline. */
  duplicateLogs: DoseLog[];
}

export function getDoseKey({ compoundId, date, slot }: DoseIdentity): string {
  return `${compoundId}/${date}/${slot}`;
}

/** Compares wall clocks, so that a match does not change when the phone changes time zone. */
function getWallClockDistanceMs(dose: MatchableDose, log: DoseLog): number {
  const logWallClockMs = Date.parse(log.takenAt) + log.utcOffsetMinutes * MINUTE_MS;
  return Math.abs(Date.parse(`${dose.date}T${dose.time}:00Z`) - logWallClockMs);
}

function compareLogs(left: DoseLog, right: DoseLog): number {
  if (left.status !== right.status) return left.status === 'taken' ? -1 : 1;
  return `${left.takenAt}${left.id}` < `${right.takenAt}${right.id}` ? -1 : 1;
}

/**
 * Pairs expected doses with logs, for any number of compounds. A log fills its own slot. A log
 * with no slot, or whose slot is no longer expected, fills the nearest open slot of its date.
 * An extra log fills nothing.
 */
export function matchDoseLogs<Dose extends MatchableDose>(
  doses: readonly Dose[],
  logs: readonly DoseLog[],
): (Dose & MatchedLogs)[] {
  const matches = doses.map((dose): Dose & MatchedLogs => ({
    ...dose,
    log: null,
    duplicateLogs: [],
  }));
  const matchesByDay = groupBy(matches, ({ compoundId, date }) => `${compoundId}/${date}`);
  const candidates: { match: Dose & MatchedLogs; log: DoseLog; distanceMs: number }[] = [];

  for (const log of logs.filter(({ isExtra }) => !isExtra).sort(compareLogs)) {
    const dayMatches =
      matchesByDay.get(`${log.compoundId}/${log.scheduledDate ?? log.localDate}`) ?? [];
    const ownMatch = dayMatches.find(({ slot }) => slot === log.slot);
    if (ownMatch?.log) ownMatch.duplicateLogs.push(log);
    else if (ownMatch) ownMatch.log = log;
    else {
      for (const match of dayMatches) {
        candidates.push({ match, log, distanceMs: getWallClockDistanceMs(match, log) });
      }
    }
  }

  const assignedLogs = new Set<DoseLog>();
  for (const { match, log } of candidates.sort((a, b) => a.distanceMs - b.distanceMs)) {
    if (match.log || assignedLogs.has(log)) continue;
    match.log = log;
    assignedLogs.add(log);
  }
  return matches;
}
