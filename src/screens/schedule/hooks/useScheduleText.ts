import type { DoseUnit } from '@/domain/compound/compound';
import type { ScheduleStep } from '@/domain/schedule/carryEdit';
import type { ScheduleDefinition } from '@/domain/schedule/scheduleVersion';
import { describeSchedule, describeTimes } from '@/lib/describeSchedule';
import { formatShortDate } from '@/lib/formatDate';
import { useFormatter, usePreferences, useTodayDate } from '@/store/hooks';

/** The schedule descriptions, bound to the phone's date, locale and slot times. */
export function useScheduleText() {
  const formatter = useFormatter();
  const today = useTodayDate();
  const options = { today, formatter, defaultSlotTimes: usePreferences().slotTimes };
  return {
    describeSchedule: (definition: ScheduleDefinition) => describeSchedule(definition, options),
    describeTimes: (definition: ScheduleDefinition) => describeTimes(definition, options),
    /** "5 mg from 1 Feb" */
    describeStep: ({ definition, effectiveDate }: ScheduleStep, unit: DoseUnit) =>
      `${formatter.formatAmount(definition.doseMicros, unit)} from ${formatShortDate(effectiveDate, today)}`,
  };
}
