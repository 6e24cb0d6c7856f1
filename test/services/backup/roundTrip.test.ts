import fc from 'fast-check';

import { insertRecord } from '@/db/records';
import { memoryItems } from '@/db/schema/advisor';
import { biometrics } from '@/db/schema/biometrics';
import { labReports } from '@/db/schema/labs';
import { COMPOUND_COLORS, DOSE_UNITS } from '@/domain/compound/compound';
import { getCompoundNameKey } from '@/domain/compound/compoundRules';
import type { SchedulePattern } from '@/domain/schedule/scheduleVersion';
import { SLOTS } from '@/domain/schedule/slot';
import type { Weekday } from '@/domain/time/localDate';
import { logDose } from '@/services/dose.service';

import { createBackupText, restoreBackupText } from '../../support/backupFiles';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { readRecords, readVialBalances } from '../../support/recordFixtures';
import { seedCompound, seedVersion } from '../../support/scheduleBuilders';
import { grantPaidTier } from '../../support/setTier';
import { seedVial } from '../../support/stockBuilders';

const textArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 }),
  fc.constantFrom(
    '=SUM(A1)',
    "'); DROP TABLE compounds;--",
    '"\\\r\n\u2028',
    '__proto__',
    'null',
    '007',
  ),
);
const dayCountArbitrary = fc.integer({ min: 1, max: 365 });
const microsArbitrary = fc.integer({ min: 1, max: 50_000_000 });
const instantArbitrary = fc
  .date({ min: new Date('2001-01-01'), max: new Date('2027-01-03'), noInvalidDate: true })
  .map((date) => date.toISOString());

const patternArbitrary: fc.Arbitrary<SchedulePattern> = fc.oneof(
  fc.constant({ type: 'daily' } as const),
  fc.constant({ type: 'window', endDate: '2027-03-01' } as const),
  fc
    .subarray<Weekday>([0, 1, 2, 3, 4, 5, 6], { minLength: 1 })
    .map((weekdays) => ({ type: 'weekdays' as const, weekdays })),
  fc.record({ type: fc.constant('everyN' as const), everyN: dayCountArbitrary }),
  fc.record({
    type: fc.constant('onOff' as const),
    onDays: dayCountArbitrary,
    offDays: dayCountArbitrary,
  }),
  fc.record({ type: fc.constant('singleRun' as const), runDays: dayCountArbitrary }),
);

const protocolArbitrary = fc.record({
  compound: fc.record({
    name: textArbitrary,
    notes: fc.option(textArbitrary),
    unit: fc.constantFrom(...DOSE_UNITS),
    color: fc.constantFrom(...COMPOUND_COLORS),
    defaultDoseMicros: microsArbitrary,
  }),
  pattern: patternArbitrary,
  slots: fc.subarray([...SLOTS], { minLength: 1 }),
  vialAmounts: fc.array(fc.integer({ min: 1, max: 100 }), { maxLength: 2 }),
  logs: fc.array(
    fc.record({
      amountMicros: microsArbitrary,
      note: textArbitrary,
      takenAt: fc.option(instantArbitrary, { nil: undefined }),
      status: fc.constantFrom('taken' as const, 'skipped' as const),
    }),
    { maxLength: 5 },
  ),
});

const dataArbitrary = fc.record({
  protocols: fc.uniqueArray(protocolArbitrary, {
    maxLength: 3,
    selector: ({ compound }) => getCompoundNameKey(compound.name),
  }),
  weights: fc.array(
    fc.record({
      value: fc.double({ min: 1, max: 500, noNaN: true }),
      recordedAt: instantArbitrary,
    }),
  ),
  memoryTexts: fc.array(textArbitrary),
  originals: fc.array(fc.uint8Array(), { maxLength: 2 }),
});

type Data = typeof dataArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function seedData(
  context: TestContext,
  { protocols, weights, memoryTexts, originals }: Data,
) {
  const { createId } = context;
  grantPaidTier(context);
  for (const { compound, pattern, slots, vialAmounts, logs } of protocols) {
    const compoundId = seedCompound(context, compound).id;
    seedVersion(context, compoundId, { ...pattern, slots });
    for (const amount of vialAmounts) seedVial(context, compoundId, amount);
    for (const log of logs) logDose(context, { compoundId, ...log });
  }
  for (const weight of weights) {
    const timing = { localDate: weight.recordedAt.slice(0, 10), utcOffsetMinutes: 0 };
    insertRecord(context, biometrics, {
      id: createId(),
      type: 'weight',
      unit: 'lb',
      ...weight,
      ...timing,
    });
  }
  const createdAt = context.clock.getNow().toISOString();
  for (const text of memoryTexts) {
    insertRecord(context, memoryItems, {
      id: createId(),
      kind: 'goal',
      text,
      createdAt,
      categories: [],
    });
  }
  for (const bytes of originals) {
    const id = createId();
    await context.fileStore.writeFile(`${id}.jpg`, bytes);
    const report = { date: '2027-01-02', source: 'photo', decimalSeparator: ',' } as const;
    insertRecord(context, labReports, { ...report, id, filePaths: [`${id}.jpg`] });
  }
}

it('restores any data to an equal database, and a second restore adds nothing', async () => {
  const property = fc.asyncProperty(dataArbitrary, async (data) => {
    const [source, target] = [await createTestContext(), await createTestContext()];
    await seedData(source, data);
    grantPaidTier(target);
    const text = await createBackupText(source);
    await restoreBackupText(target, text);

    expect(readRecords(target)).toEqual(readRecords(source));
    expect(readVialBalances(target)).toEqual(readVialBalances(source));
    expect(target.fileStore.files).toEqual(source.fileStore.files);
    expect(await restoreBackupText(target, text)).toBe(0);
  });
  await fc.assert(property, { seed: 20270104, numRuns: 40 });
});
