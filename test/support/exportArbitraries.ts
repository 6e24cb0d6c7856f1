import fc from 'fast-check';

import { COMPOUND_COLORS, DOSE_UNITS } from '@/domain/compound/compound';
import { getCompoundNameKey } from '@/domain/compound/compoundRules';
import { DOSE_LOG_STATUSES } from '@/domain/dose/doseLog';
import { WEEKDAYS } from '@/domain/schedule/scheduleRules';
import type { ScheduleDefinition } from '@/domain/schedule/scheduleVersion';
import { SLOTS } from '@/domain/schedule/slot';
import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';
import { addDays } from '@/domain/time/localDate';

const LINE_FRAGMENTS = [...'aZ7é Œµ体💉,;"\'=+-@.\\<>&%', '1,250', '4-10', 'date', '""', ', "'];

/** Text as the app's forms store it: trimmed and not empty. */
function createText(fragments: string[]) {
  return fc
    .array(fc.constantFrom(...fragments), { minLength: 1, maxLength: 8 })
    .map((parts) => parts.join('').trim())
    .filter((text) => text !== '');
}

const name = createText(LINE_FRAGMENTS);
const note = createText([...LINE_FRAGMENTS, '\n', '\t', '\u00a0', '\n\n']);
const micros = fc.oneof(
  fc.integer({ min: 1, max: 2_000_000_000 }),
  fc.integer({ min: 1, max: 20_000 }).map((thousandths) => thousandths * 1_000),
);
const date = fc.nat(900).map((dayCount) => addDays('2024-01-01', dayCount));
const slots = fc.subarray([...SLOTS], { minLength: 1 });
const dayCount = fc.integer({ min: 1, max: 365 });

const zonedInstant = fc
  .record({
    offsetMs: fc.nat(900).chain((day) => fc.nat(DAY_MS - 1).map((ms) => day * DAY_MS + ms)),
    utcOffsetMinutes: fc.constantFrom(0, 60, 345, -210, -480, 780),
  })
  .map(({ offsetMs, utcOffsetMinutes }) => {
    const epochMs = Date.UTC(2024, 0, 1) + offsetMs;
    const localDate = new Date(epochMs + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
    return { instant: new Date(epochMs).toISOString(), localDate, utcOffsetMinutes };
  });

const pattern = fc.oneof(
  fc.constant({ type: 'daily' }),
  fc.constant({ type: 'window', endDate: '2027-06-01' }),
  fc.record({
    type: fc.constant('weekdays'),
    weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
  }),
  fc.record({
    type: fc.constant('weekdays'),
    weekdays: fc.constant([0, 4]),
    slotsByWeekday: fc.record({ 0: slots, 4: slots }, { noNullPrototype: true }),
  }),
  fc.record({ type: fc.constant('everyN'), everyN: dayCount }),
  fc.record({ type: fc.constant('onOff'), onDays: dayCount, offDays: dayCount }),
  fc.record({ type: fc.constant('singleRun'), runDays: dayCount }),
);

const version = fc
  .record({
    effectiveDate: date,
    isPaused: fc.boolean(),
    doseMicros: micros,
    startDate: date,
    endDate: fc.option(fc.constant('2027-03-01')),
    slots,
    slotTimes: fc.constantFrom({}, { morning: '00:05' }, { noon: '12:00', night: '23:30' }),
    pattern,
  })
  .map(({ pattern: patternFields, ...fields }) => ({
    ...fields,
    ...(patternFields as ScheduleDefinition),
  }));

const dose = fc.record({
  when: zonedInstant,
  amountMicros: micros,
  status: fc.constantFrom(...DOSE_LOG_STATUSES),
  site: fc.option(fc.constantFrom('Left thigh', 'Abdomen, upper left', '=Calf')),
  note: fc.option(note),
  isExtra: fc.boolean(),
  expectedDose: fc.option(fc.record({ scheduledDate: date, slot: fc.constantFrom(...SLOTS) })),
});

const compound = fc.record({
  name,
  unit: fc.constantFrom(...DOSE_UNITS),
  defaultDoseMicros: micros,
  route: fc.option(name),
  color: fc.constantFrom(...COMPOUND_COLORS),
  notes: fc.option(note),
  versions: fc.uniqueArray(version, { maxLength: 3, selector: (item) => item.effectiveDate }),
  doses: fc.uniqueArray(dose, { maxLength: 4, selector: ({ when }) => when.instant }),
});

const value = micros.map((valueMicros) => valueMicros / 1e6);
const pressure = fc.integer({ min: 40, max: 220 });
const text = fc.option(note);

const biometric = fc.record({
  when: zonedInstant,
  content: fc.oneof(
    fc.record({ type: fc.constant('weight'), value, unit: fc.constantFrom('kg', 'lb'), text }),
    fc.record({
      type: fc.constant('glucose'),
      value,
      unit: fc.constantFrom('mg/dL', 'mmol/L'),
      text,
    }),
    fc.record({ type: fc.constant('bp'), systolic: pressure, diastolic: pressure, text }),
    fc.record({ type: fc.constant('note'), text: note }),
  ),
});

const labRow = fc.record({
  name: fc.constantFrom('Testosterone, Total', 'Hämoglobin', '+Marker', 'LDL "calc"'),
  valueText: fc.constantFrom('642', '5,700', '2.450', '<0,5', '-2.1', 'negative', '++', '3-5'),
  unit: fc.constantFrom('', '%', 'µg/L', '10^9/L'),
  rangeText: fc.constantFrom('', '4-10', '3,9-5,6', '< OR = 39', '-3 to 3', 'A: 1-9\nB: 20-900'),
  rangeIndex: fc.constantFrom(null, 0, 1),
  printedFlag: fc.constantFrom(null, 'H', '+', '-'),
});

const labReport = fc.record({
  when: zonedInstant,
  hasTime: fc.boolean(),
  labName: fc.option(name),
  decimalSeparator: fc.constantFrom('.', ','),
  rows: fc.uniqueArray(labRow, { minLength: 1, maxLength: 4, selector: (row) => row.name }),
});

/** Everything that the four spreadsheets hold, with no two records sharing a duplicate key. */
export const exportedData = fc.record({
  compounds: fc.uniqueArray(compound, {
    minLength: 1,
    maxLength: 3,
    selector: (item) => getCompoundNameKey(item.name),
  }),
  biometrics: fc.uniqueArray(biometric, { maxLength: 5, selector: ({ when }) => when.instant }),
  labReports: fc.uniqueArray(labReport, { maxLength: 3, selector: ({ when }) => when.localDate }),
});

export type ExportedData = typeof exportedData extends fc.Arbitrary<infer Data> ? Data : never;
