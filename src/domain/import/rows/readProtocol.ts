import { COMPOUND_COLORS } from '../../compound/compound';
import { scheduleDefinitionSchema } from '../../schedule/scheduleRules';
import type { ScheduleType, SlotsByWeekday } from '../../schedule/scheduleVersion';
import { SLOTS, type Slot } from '../../schedule/slot';
import { getWeekday, type LocalDate, type Weekday } from '../../time/localDate';
import { createKeywordMatcher, matchSlot, normalizeKeyword } from '../cells/keywords';
import { IMPORT_FIELDS, type ImportField } from '../importFields';
import type { ProtocolRecord } from '../importRecord';
import { readAmount } from './readDose';
import { rejectRow, type RowReader } from './RowReader';

const matchScheduleType = createKeywordMatcher<ScheduleType>({
  daily: 'every day',
  weekdays: 'weekly, specific weekdays',
  everyN: 'every n days, interval',
  onOff: 'on off cycle, cycle',
  window: 'date window',
  singleRun: 'run',
});

const matchWeekday = createKeywordMatcher({
  '0': '7, sun, sunday, sundays',
  '1': 'mon, monday, mondays',
  '2': 'tue, tues, tuesday, tuesdays',
  '3': 'wed, wednesday, wednesdays',
  '4': 'thu, thur, thurs, thursday, thursdays',
  '5': 'fri, friday, fridays',
  '6': 'sat, saturday, saturdays',
});

function listWords(row: RowReader, field: ImportField): string[] {
  return normalizeKeyword(row.getCell(field))
    .split(' ')
    .filter((word) => word !== '' && word !== 'and');
}

/** Reads `Mon Thu`, or with a time of day for each, `Mon (morning) Thu (night)`. */
function readWeekdays(row: RowReader, startDate: LocalDate) {
  if (row.getCell('weekdays') === '' && /^weekly$/i.test(row.getCell('scheduleType'))) {
    return { weekdays: [getWeekday(startDate)] };
  }
  if (/\w\s*[-–]\s*\w/.test(row.getCell('weekdays'))) {
    row.rejectCell('weekdays', 'must name each day, like Mon Tue Wed');
  }
  const weekdays: Weekday[] = [];
  const slotsByWeekday: SlotsByWeekday = {};
  for (const word of listWords(row, 'weekdays')) {
    const [weekday, slot, lastWeekday] = [matchWeekday(word), matchSlot(word), weekdays.at(-1)];
    if (weekday) weekdays.push(Number(weekday) as Weekday);
    else if (slot && lastWeekday !== undefined) (slotsByWeekday[lastWeekday] ??= []).push(slot);
    else row.rejectCell('weekdays', 'must list days, like Mon Thu');
  }
  return { weekdays, ...(Object.keys(slotsByWeekday).length > 0 && { slotsByWeekday }) };
}

function readSlots(row: RowReader): Slot[] {
  const words = row.hasColumn('slots')
    ? listWords(row, 'slots')
    : [row.file.answers.slot ?? row.askUser('slot', row.getCell('scheduleType'))];
  return words.map(
    (word) => matchSlot(word) ?? row.rejectCell('slots', 'must list morning, noon or night'),
  );
}

function readSlotTimes(row: RowReader) {
  return Object.fromEntries(
    SLOTS.flatMap((slot) => {
      const time = row.getTime(`${slot}Time`);
      return time ? [[slot, new Date(time.timeOfDayMs).toISOString().slice(11, 16)]] : [];
    }),
  );
}

function readDayCount(row: RowReader, field: ImportField): number | undefined {
  if (row.getCell(field) === '') return undefined;
  const { value, unitText } = row.getQuantity(field);
  return /^(d|days?)?$/i.test(unitText) ? value : row.rejectCell(field, 'is not a number of days');
}

function readSchedule(row: RowReader, doseMicros: number): ProtocolRecord['schedule'] {
  const type = row.getKeyword(
    'scheduleType',
    matchScheduleType,
    'daily, weekdays, everyN, onOff, window or singleRun',
  );
  const statedEffectiveDate = row.getDate('effectiveDate');
  const statedStartDate = row.getDate('startDate') ?? statedEffectiveDate;
  if (!type && !statedStartDate) return null;
  const startDate = statedStartDate ?? row.requireCell('startDate');

  const result = scheduleDefinitionSchema.safeParse({
    type: type ?? row.requireCell('scheduleType'),
    doseMicros,
    startDate,
    endDate: row.getDate('endDate'),
    slots: readSlots(row),
    slotTimes: readSlotTimes(row),
    ...readWeekdays(row, startDate),
    everyN: readDayCount(row, 'everyN'),
    onDays: readDayCount(row, 'onDays'),
    offDays: readDayCount(row, 'offDays'),
    runDays: readDayCount(row, 'runDays'),
  });
  if (!result.success) {
    const [issue] = result.error.issues;
    const field = Object.entries(IMPORT_FIELDS).find(([name]) => name === issue?.path[0])?.[1];
    rejectRow(`${field?.label ?? 'Schedule'}: ${issue?.message}`);
  }
  return {
    effectiveDate: statedEffectiveDate ?? result.data.startDate,
    isPaused: row.getBoolean('isPaused'),
    definition: result.data,
  };
}

export function readProtocol(row: RowReader): ProtocolRecord {
  const compound = row.getName('compound') ?? row.requireCell('compound');
  const hasDefaultDose = row.getCell('defaultDose') !== '';
  const dose = readAmount(row, hasDefaultDose && !row.getCell('amount') ? 'defaultDose' : 'amount');
  const defaultDose = hasDefaultDose ? readAmount(row, 'defaultDose') : dose;
  if (defaultDose.unit !== dose.unit) row.rejectCell('defaultDose', `is not in ${dose.unit}`);
  return {
    kind: 'protocol',
    lineNumber: row.lineNumber,
    compound,
    unit: dose.unit,
    defaultDoseMicros: defaultDose.amountMicros,
    route: row.getName('route'),
    color:
      COMPOUND_COLORS.find((color) => color === normalizeKeyword(row.getCell('color'))) ?? null,
    notes: row.getText('note'),
    isArchived: row.getBoolean('isArchived'),
    schedule: readSchedule(row, dose.amountMicros),
  };
}
