import { bulkInsertRecords } from '@/db/bulkInsert';
import { toScheduleVersionRow } from '@/db/scheduleVersionRow';
import { compounds } from '@/db/schema/compounds';
import { doseLogs } from '@/db/schema/doseLogs';
import { scheduleVersions } from '@/db/schema/scheduleVersions';
import type { Compound } from '@/domain/compound/compound';
import { isIntramuscularRoute } from '@/domain/compound/route';
import type { DoseLog } from '@/domain/dose/doseLog';
import type { ScheduledDose } from '@/domain/dose/scheduledDose';
import type { ScheduleDefinition, ScheduleVersion } from '@/domain/schedule/scheduleVersion';
import { DEFAULT_ROTATION } from '@/domain/site/site';
import { MINUTE_MS } from '@/domain/time/durations';
import { toLocalDate, type LocalDate } from '@/domain/time/localDate';
import { getUtcOffsetMinutes, toInstant } from '@/domain/time/wallClock';
import type { ServiceContext } from '@/services/context';

export interface Protocol extends Pick<
  Compound,
  'name' | 'unit' | 'color' | 'route' | 'defaultDoseMicros'
> {
  /** In date order. Each takes effect on its `startDate`. */
  steps: ScheduleDefinition[];
}

const toMidnightInstant = (date: LocalDate) => toInstant(date, '00:00').toISOString();

/** Inserts a compound and its versions directly, because the services cannot write the past. */
export function insertProtocol(context: ServiceContext, { steps, ...fields }: Protocol): Compound {
  const today = toLocalDate(context.clock.getNow());
  const getSavedAt = (date = today) => toMidnightInstant(date < today ? date : today);
  const compound: Compound = {
    ...fields,
    id: context.createId(),
    notes: null,
    isArchived: false,
    createdAt: getSavedAt(steps[0]?.startDate),
  };
  const versions = steps.map((step, index): ScheduleVersion => {
    const nextDate = steps[index + 1]?.startDate;
    return {
      ...step,
      id: context.createId(),
      compoundId: compound.id,
      isPaused: false,
      effectiveDate: step.startDate,
      validFrom: getSavedAt(step.startDate),
      validTo: nextDate !== undefined && nextDate <= today ? getSavedAt(nextDate) : null,
    };
  });
  bulkInsertRecords(context, compounds, [compound]);
  bulkInsertRecords(context, scheduleVersions, versions.map(toScheduleVersionRow));
  return compound;
}

const THIGH_SITES = DEFAULT_ROTATION.filter((name) => name.endsWith('thigh'));

/**
 * Inserts a log for each dose, a few minutes after its time. Sites rotate backwards from the last
 * dose, so that histories of different lengths end alike.
 */
export function insertDoseLogs(
  context: ServiceContext,
  doses: readonly ScheduledDose[],
  compoundList: readonly Compound[],
  isSkipped: (index: number) => boolean = () => false,
): void {
  const logs = doses.flatMap((dose, index): DoseLog[] => {
    const compound = compoundList.find(({ id }) => id === dose.compoundId);
    if (!compound) return [];
    const reverseIndex = doses.length - index;
    const takenAt = new Date(Date.parse(dose.dueAt) + (((reverseIndex * 7) % 19) + 1) * MINUTE_MS);
    const sites = isIntramuscularRoute(compound.route) ? THIGH_SITES : DEFAULT_ROTATION;
    const site = sites[reverseIndex % sites.length] ?? null;
    return [
      {
        id: context.createId(),
        compoundId: compound.id,
        scheduleVersionId: dose.scheduleVersionId,
        scheduledDate: dose.date,
        slot: dose.slot,
        isExtra: false,
        takenAt: takenAt.toISOString(),
        localDate: toLocalDate(takenAt),
        utcOffsetMinutes: getUtcOffsetMinutes(takenAt),
        amountMicros: dose.doseMicros,
        unit: compound.unit,
        status: isSkipped(index) ? 'skipped' : 'taken',
        site: isSkipped(index) ? null : site,
        note: null,
        isImported: false,
        deductions: [],
      },
    ];
  });
  bulkInsertRecords(context, doseLogs, logs);
}
