import { runInTransaction } from '@/db/runInTransaction';
import { compareText } from '@/domain/compareText';
import type { Compound } from '@/domain/compound/compound';
import type { SchedulePattern } from '@/domain/schedule/scheduleVersion';
import type { Slot } from '@/domain/schedule/slot';
import { addDays, getWeekday, toLocalDate, type LocalDate } from '@/domain/time/localDate';
import { applyCompoundLocks } from '@/services/compoundLock.service';
import type { ServiceContext } from '@/services/context';
import { listScheduledDoses } from '@/services/scheduledDose.service';

import { insertDoseLogs, insertProtocol, type Protocol } from './insertProtocol';

export type SampleProfile = 'weekly' | 'stack';

const HISTORY_DAYS = 364;

/** `doseSteps` holds pairs of days from today and the dose in the compound's unit. */
function buildSchedule(
  today: LocalDate,
  pattern: SchedulePattern,
  slot: Slot,
  doseSteps: [dayOffset: number, dose: number][],
): Pick<Protocol, 'steps' | 'defaultDoseMicros'> {
  const steps = doseSteps.map(([dayOffset, dose]) => ({
    endDate: null,
    ...pattern,
    doseMicros: dose * 1_000_000,
    startDate: addDays(today, dayOffset),
    slots: [slot],
    slotTimes: {},
  }));
  const currentStep = steps.findLast(({ startDate }) => startDate <= today);
  return { steps, defaultDoseMicros: currentStep?.doseMicros ?? 0 };
}

function buildProtocols(profile: SampleProfile, today: LocalDate): Protocol[] {
  const buildWeekdays = (...dayOffsets: number[]): SchedulePattern => ({
    type: 'weekdays',
    weekdays: dayOffsets.map((dayOffset) => getWeekday(addDays(today, dayOffset))).sort(),
  });
  const semaglutide = {
    name: 'Semaglutide',
    unit: 'mg',
    color: 'violet',
    route: 'Subcutaneous',
  } as const;

  if (profile === 'weekly') {
    return [
      {
        ...semaglutide,
        ...buildSchedule(today, buildWeekdays(3), 'night', [
          [-81, 0.25],
          [-53, 0.5],
          [17, 1],
        ]),
      },
    ];
  }
  return [
    {
      name: 'Testosterone',
      unit: 'mg',
      color: 'blue',
      route: 'Intramuscular',
      ...buildSchedule(today, buildWeekdays(0, 3), 'morning', [
        [-HISTORY_DAYS, 40],
        [-196, 50],
      ]),
    },
    {
      name: 'Vitamin B12',
      unit: 'mcg',
      color: 'pink',
      route: 'Intramuscular',
      ...buildSchedule(today, { type: 'everyN', everyN: 14 }, 'noon', [[-336, 1000]]),
    },
    {
      ...semaglutide,
      ...buildSchedule(today, buildWeekdays(0), 'night', [
        [-168, 0.25],
        [-84, 0.5],
        [21, 1],
      ]),
    },
    {
      name: 'BPC-157',
      unit: 'mcg',
      color: 'orange',
      route: 'Subcutaneous',
      ...buildSchedule(today, { type: 'onOff', onDays: 5, offDays: 2 }, 'morning', [[-62, 250]]),
    },
  ];
}

/**
 * Adds compounds, schedules and logs relative to the clock. `weekly` is one GLP-1 whose next dose
 * is in three days. `stack` is four compounds with a year of history and three doses today, of
 * which the morning one is logged once it is overdue; grant the paid tier first.
 */
export function addSampleProtocols(context: ServiceContext, profile: SampleProfile): Compound[] {
  const today = toLocalDate(context.clock.getNow());
  return runInTransaction(context.db, () => {
    const compounds = buildProtocols(profile, today).map((protocol) =>
      insertProtocol(context, protocol),
    );
    const range = { startDate: addDays(today, -HISTORY_DAYS), endDate: today };
    const hasLapses = profile === 'stack';
    // Listed per compound, because simultaneous doses are otherwise ordered by their random ids.
    const doses = compounds
      .flatMap(({ id }) => listScheduledDoses(context, { range, compoundId: id }))
      .sort((left, right) => compareText(left.dueAt, right.dueAt))
      .filter(
        ({ date, slot, state }) => date < today || (slot === 'morning' && state === 'overdue'),
      )
      .filter(({ state }, index) => !(hasLapses && state === 'missed' && index % 29 === 11));
    insertDoseLogs(context, doses, compounds, (index) => hasLapses && index % 37 === 20);
    applyCompoundLocks(context);
    return compounds;
  });
}
