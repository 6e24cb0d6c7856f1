import { compareDoseFrequency } from '@/domain/advisor/compareDoseFrequency';
import type { CardPayload } from '@/domain/advisor/suggestionCard';
import type { DoseUnit } from '@/domain/compound/compound';
import { getSlotTime } from '@/domain/schedule/doseTime';
import type { ScheduleDefinition } from '@/domain/schedule/scheduleVersion';

import type { Formatter } from './createFormatter';
import { describePattern, describeTimes, type ScheduleTextOptions } from './describeSchedule';
import { formatShortDate } from './formatDate';
import { formatList, SLOT_LABELS } from './formatText';

export const CARD_ACTION_LABELS: Record<CardPayload['action'], string> = {
  changeDose: 'Change dose',
  changeSlots: 'Change time of day',
  changeSchedule: 'Change days',
  pause: 'Pause',
};

export interface ChangeSide {
  value: string;
  detail?: string;
}

interface ScheduleChange {
  before: ScheduleDefinition;
  after: ScheduleDefinition;
}

type CardTextOptions = ScheduleTextOptions & { formatter: Formatter; unit: DoseUnit };

/** The effects of a change that its two sides do not show. Empty when there are none. */
export function describeCardConsequences(
  { before, after }: ScheduleChange,
  { formatter, unit, today }: CardTextOptions,
): string {
  const sentences: string[] = [];
  const frequencyOrder = compareDoseFrequency(after, before);
  if (frequencyOrder !== 0) {
    const amount = formatter.formatAmount(after.doseMicros, unit);
    const direction = frequencyOrder > 0 ? 'more' : 'less';
    sentences.push(`Each dose stays ${amount}, so you would take ${direction} over time.`);
  }
  if (after.startDate > today && after.startDate > before.startDate) {
    const date = formatShortDate(after.startDate, today);
    sentences.push(`Your current schedule stops today, and nothing is due before ${date}.`);
  }
  return sentences.join(' ');
}

/** The two sides of a card, from the app's own data. `after` is null until an amount is given. */
export function describeCardChange(
  payload: CardPayload,
  { before, after }: ScheduleChange,
  options: CardTextOptions,
): { before: ChangeSide; after: ChangeSide | null } {
  const describeDose = ({ doseMicros }: ScheduleDefinition) => ({
    value: options.formatter.formatAmount(doseMicros, options.unit),
  });
  const describeSlots = (definition: ScheduleDefinition): ChangeSide => {
    if (definition.type === 'weekdays' && definition.slotsByWeekday) {
      return { value: 'By day', detail: describeTimes(definition, options) };
    }
    const times = definition.slots.map((slot) =>
      options.formatter.formatTime(getSlotTime(definition, slot, options.defaultSlotTimes)),
    );
    return {
      value: formatList(definition.slots.map((slot) => SLOT_LABELS[slot])),
      detail: formatList(times),
    };
  };
  const describeDays = (definition: ScheduleDefinition) => ({
    value: describePattern(definition, options.today),
    detail: describeTimes(definition, options),
  });

  switch (payload.action) {
    case 'changeDose':
      return {
        before: describeDose(before),
        after: payload.doseMicros === null ? null : describeDose(after),
      };
    case 'changeSlots':
      return { before: describeSlots(before), after: describeSlots(after) };
    case 'changeSchedule':
      return { before: describeDays(before), after: describeDays(after) };
    case 'pause':
      return { before: describeDays(before), after: { value: 'Paused', detail: 'No reminders' } };
  }
}
