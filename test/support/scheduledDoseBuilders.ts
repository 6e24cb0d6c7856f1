import type { DoseLog } from '@/domain/dose/doseLog';
import type { ScheduledDose } from '@/domain/dose/scheduledDose';
import { DEFAULT_SLOT_TIMES } from '@/domain/schedule/slot';
import { toLocalDate } from '@/domain/time/localDate';
import { getUtcOffsetMinutes, toInstant } from '@/domain/time/wallClock';
import type { ServiceContext } from '@/services/context';

import { seedCompound, seedVersion, type VersionOverrides } from './scheduleBuilders';

/** An upcoming 1 mg dose, on the morning of Monday 4 January 2027. */
export function buildScheduledDose(overrides: Partial<ScheduledDose> = {}): ScheduledDose {
  const { date = '2027-01-04', slot = 'morning', time = DEFAULT_SLOT_TIMES[slot] } = overrides;
  return {
    compoundId: 'compound-1',
    scheduleVersionId: 'version-1',
    doseMicros: 1_000_000,
    date,
    slot,
    time,
    dueAt: toInstant(date, time).toISOString(),
    isExempt: false,
    state: 'upcoming',
    log: null,
    duplicateLogs: [],
    ...overrides,
  };
}

/** A taken log without a slot. `localTime` is an ISO string without an offset. */
export function buildLogAt(localTime: string, overrides: Partial<DoseLog> = {}): DoseLog {
  const takenAt = new Date(localTime);
  return {
    id: `log-${localTime}`,
    compoundId: 'compound-1',
    scheduleVersionId: null,
    scheduledDate: null,
    slot: null,
    isExtra: false,
    takenAt: takenAt.toISOString(),
    localDate: toLocalDate(takenAt),
    utcOffsetMinutes: getUtcOffsetMinutes(takenAt),
    amountMicros: 1_000_000,
    unit: 'mg',
    status: 'taken',
    site: null,
    note: null,
    isImported: false,
    deductions: [],
    ...overrides,
  };
}

/** Inserts a compound with one schedule version, and returns the compound's id. */
export function seedScheduledCompound(
  context: ServiceContext,
  schedule: VersionOverrides = {},
  name = 'Semaglutide',
): string {
  const { id } = seedCompound(context, { name });
  seedVersion(context, id, schedule);
  return id;
}
