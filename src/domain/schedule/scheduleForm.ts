import { z } from 'zod/v3';

import { createAmountField } from '../amount/numberFields';
import { parseDecimal, type DecimalSeparator } from '../amount/parseDecimal';
import { getWeekday, type LocalDate, type Weekday } from '../time/localDate';
import { scheduleDefinitionSchema } from './scheduleRules';
import type { ScheduleDefinition, ScheduleType, SlotsByWeekday } from './scheduleVersion';
import { SLOTS, type Slot, type SlotTimes } from './slot';

/** Holds the fields of every type, so that switching types loses nothing that was typed. */
export interface ScheduleFormValues {
  type: ScheduleType;
  /** Null applies the change from today. */
  effectiveDate: LocalDate | null;
  dose: string;
  startDate: LocalDate;
  endDate: LocalDate | null;
  weekdays: Weekday[];
  everyN: string;
  onDays: string;
  offDays: string;
  runDays: string;
  slots: Slot[];
  /** Null while every day uses `slots`. */
  slotsByWeekday: SlotsByWeekday | null;
  slotTimes: Partial<SlotTimes>;
}

export function toScheduleFormValues(
  definition: ScheduleDefinition,
  { dose, effectiveDate }: Pick<ScheduleFormValues, 'dose' | 'effectiveDate'>,
): ScheduleFormValues {
  const { type, startDate, endDate, slots, slotTimes } = definition;
  return {
    type,
    effectiveDate,
    dose,
    startDate,
    endDate,
    slots,
    slotTimes,
    weekdays: type === 'weekdays' ? definition.weekdays : [getWeekday(startDate)],
    slotsByWeekday: type === 'weekdays' ? (definition.slotsByWeekday ?? null) : null,
    everyN: String(type === 'everyN' ? definition.everyN : 7),
    onDays: String(type === 'onOff' ? definition.onDays : 5),
    offDays: String(type === 'onOff' ? definition.offDays : 2),
    runDays: String(type === 'singleRun' ? definition.runDays : 28),
  };
}

export function getSlotsOfWeekday(values: ScheduleFormValues, weekday: Weekday): Slot[] {
  return values.slotsByWeekday?.[weekday] ?? values.slots;
}

/** The slots that at least one day uses. */
export function listUsedSlots(values: ScheduleFormValues): Slot[] {
  const slots =
    values.type === 'weekdays' && values.slotsByWeekday
      ? values.weekdays.flatMap((weekday) => getSlotsOfWeekday(values, weekday))
      : values.slots;
  return SLOTS.filter((slot) => slots.includes(slot));
}

/** Unvalidated. Text that is not a number becomes NaN, which the definition's schema rejects. */
function toCandidate(values: ScheduleFormValues, decimalSeparator: DecimalSeparator) {
  const parseDayCount = (text: string) => {
    const result = parseDecimal(text, decimalSeparator);
    return result.status === 'valid' ? result.value : NaN;
  };
  const slots = listUsedSlots(values);
  return {
    ...values,
    everyN: parseDayCount(values.everyN),
    onDays: parseDayCount(values.onDays),
    offDays: parseDayCount(values.offDays),
    runDays: parseDayCount(values.runDays),
    slots,
    slotTimes: Object.fromEntries(slots.map((slot) => [slot, values.slotTimes[slot]])),
    slotsByWeekday: values.slotsByWeekday
      ? Object.fromEntries(values.weekdays.map((day) => [day, getSlotsOfWeekday(values, day)]))
      : undefined,
  };
}

/** Reports each issue under the name of its form field. */
export function createScheduleFormSchema(decimalSeparator: DecimalSeparator) {
  const doseSchema = createAmountField(decimalSeparator);
  return z.custom<ScheduleFormValues>().transform((values, context) => {
    const dose = doseSchema.safeParse(values.dose);
    // Any valid dose stands in for an invalid one, so that the other fields are still checked.
    const definition = scheduleDefinitionSchema.safeParse({
      ...toCandidate(values, decimalSeparator),
      doseMicros: dose.data ?? 1,
    });
    for (const issue of dose.error?.issues ?? []) context.addIssue({ ...issue, path: ['dose'] });
    for (const issue of definition.error?.issues ?? []) {
      context.addIssue({ ...issue, path: issue.path.slice(0, 1) });
    }
    if (!dose.success || !definition.success) return z.NEVER;
    return { definition: definition.data, effectiveDate: values.effectiveDate ?? undefined };
  });
}

export type ScheduleFormOutput = z.output<ReturnType<typeof createScheduleFormSchema>>;
