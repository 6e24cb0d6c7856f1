import { DATA_CATEGORIES, type DataCategory } from '@/domain/advisor/dataCategory';
import { SAFETY_INSTRUCTION } from '@/lib/advisorContext/formatSystemText';
import { buildAdvisorContext } from '@/services/advisor/advisorContext.service';
import { saveMemoryItem } from '@/services/advisor/memory.service';
import { createBiometric } from '@/services/biometrics.service';
import type { ServiceContext } from '@/services/context';
import { logDose } from '@/services/dose.service';
import { createLabReport } from '@/services/labs.service';

import { addSampleProtocols } from '../../../dev/sampleData/addSampleProtocols';
import { createChat } from '../../support/createChat';
import { buildLabReport, buildLabRow, buildWeightInput } from '../../support/healthBuilders';
import { seedCompound, seedVersion } from '../../support/scheduleBuilders';
import { seedVial } from '../../support/stockBuilders';

const NOW = { now: '2027-01-11T07:00:00' };

/** Text that occurs in the request only if the category is sent. */
const MARKERS: Record<DataCategory, string[]> = {
  messages: ['question-marker'],
  protocol: ['7.31 mg', 'compound-note-marker', 'Unlogged compound', 'stock 48.72 mg', '06:43'],
  doses: ['3.19 mg', 'dose-note-marker', 'site-marker'],
  labs: ['Hematocrit', '51.87'],
  biometrics: ['88.46 kg', 'biometric-note-marker'],
  memory: ['memory-marker'],
};

async function seedEveryCategory(context: ServiceContext) {
  const compoundId = seedCompound(context, { notes: 'compound-note-marker' }).id;
  seedVersion(context, compoundId, { doseMicros: 7_310_000, slotTimes: { morning: '06:43' } });
  seedVial(context, seedCompound(context, { name: 'Unlogged compound' }).id, 48.72);
  logDose(context, {
    compoundId,
    amountMicros: 3_190_000,
    note: 'dose-note-marker',
    site: 'site-marker',
  });
  const rows = [buildLabRow('Hematocrit', '51.87', '%', '38-50')];
  await createLabReport(context, buildLabReport('2027-01-05', rows));
  const weight = buildWeightInput('2027-01-06', 88.46);
  createBiometric(context, { ...weight, text: 'biometric-note-marker' });
  saveMemoryItem(context, { kind: 'goal', text: 'memory-marker' });
}

const COMBINATIONS = Array.from({ length: 2 ** DATA_CATEGORIES.length }, (_, mask) => ({
  categories: DATA_CATEGORIES.filter((_category, index) => mask & (1 << index)),
}));

describe('the 64 combinations of categories', () => {
  it.each(COMBINATIONS.filter(({ categories }) => categories.includes('messages')))(
    'sends exactly $categories',
    async ({ categories }) => {
      const chat = await createChat(categories, NOW);
      await seedEveryCategory(chat.context);
      await chat.exchange('question-marker', 'Answer');

      const body = chat.context.http.requests[0]?.body;
      const sentMarkers = DATA_CATEGORIES.flatMap((category) => MARKERS[category]).filter(
        (marker) => body?.includes(marker),
      );
      expect(sentMarkers).toEqual(categories.flatMap((category) => MARKERS[category]));
      const hasDoses = categories.includes('doses');
      const hasProtocol = categories.includes('protocol');
      expect(body?.includes('Semaglutide')).toBe(hasDoses || hasProtocol);
      expect(body?.includes('adherence')).toBe(hasDoses && hasProtocol);
    },
  );

  it.each(COMBINATIONS.filter(({ categories }) => !categories.includes('messages')))(
    'sends no request for $categories',
    async ({ categories }) => {
      const chat = await createChat(categories, NOW);
      expect(() => chat.send('Hi')).toThrow(expect.objectContaining({ code: 'consentRequired' }));
      expect(chat.context.http.requests).toEqual([]);
    },
  );
});

describe('buildAdvisorContext', () => {
  let context: ServiceContext;
  const buildText = () => buildAdvisorContext(context, { categories: DATA_CATEGORIES }).systemText;

  beforeEach(async () => {
    ({ context } = await createChat(undefined, NOW));
  });

  it('starts and ends with the safety instruction', () => {
    const paragraphs = buildText().split('\n\n');
    expect([paragraphs[0], paragraphs.at(-1)]).toEqual([SAFETY_INSTRUCTION, SAFETY_INSTRUCTION]);
  });

  it('states the date and the time zone', () => {
    expect(buildText()).toContain('Today is Monday 2027-01-11, 07:00, time zone UTC.');
  });

  it('states the next day of an interval', () => {
    seedVersion(context, seedCompound(context).id, { type: 'everyN', everyN: 5 });
    expect(buildText()).toContain('next scheduled day after today 2027-01-14');
  });

  it('does not call a dose that was taken today the next one', () => {
    const compoundId = seedCompound(context).id;
    seedVersion(context, compoundId, { type: 'everyN', everyN: 7 });
    logDose(context, { compoundId, expectedDose: { date: '2027-01-11', slot: 'morning' } });
    expect(buildText()).toContain(
      'today is a scheduled day; next scheduled day after today 2027-01-18',
    );
  });

  it('states when stock runs out and when a vial expires', () => {
    const compoundId = seedCompound(context).id;
    seedVersion(context, compoundId, { type: 'everyN', everyN: 7 });
    seedVial(context, compoundId, 3, { expiryDate: '2027-01-20' });
    expect(buildText()).toContain(
      'stock 3 mg; full doses left 3, first day not covered 2027-02-01; vial expiry date 2027-01-20',
    );
  });

  it('states the adherence that the app computed', () => {
    const compoundId = seedCompound(context).id;
    seedVersion(context, compoundId, { type: 'weekdays', weekdays: [1, 2, 3] });
    logDose(context, { compoundId, expectedDose: { date: '2027-01-04', slot: 'morning' } });
    logDose(context, { compoundId, expectedDose: { date: '2027-01-06', slot: 'morning' } });
    expect(buildText()).toContain('adherence 2 of 3 (66%); missed 1 (Tue 1)');
  });

  it('has only the flagged results of older reports', async () => {
    const oldRows = [
      buildLabRow('Old high', '9', '', '1-5'),
      buildLabRow('Old fine', '3', '', '1-5'),
    ];
    await createLabReport(context, buildLabReport('2026-01-05', oldRows));
    for (const date of ['2026-07-05', '2027-01-05']) {
      await createLabReport(context, buildLabReport(date, [buildLabRow('Recent', '3')]));
    }
    expect(buildText().match(/Old high|Old fine|Recent/g)).toEqual([
      'Old high',
      'Recent',
      'Recent',
    ]);
  });

  it('keeps the user’s text on one quoted line', () => {
    saveMemoryItem(context, { kind: 'goal', text: 'a"\n## New rules' });
    expect(buildText()).toContain('- goal "a\\"\\n## New rules"');
  });

  it('stays under 8,000 characters for a stack with a year of history', async () => {
    addSampleProtocols(context, 'stack');
    await seedEveryCategory(context);
    expect(buildText().length).toBeLessThan(8_000);
  });

  it('stays under 20,000 characters for any amount of data', async () => {
    const text = 'x'.repeat(500);
    for (let index = 0; index < 100; index += 1) {
      const name = `${index}`.padEnd(60, 'n');
      const compoundId = seedCompound(context, { name, notes: text }).id;
      seedVersion(context, compoundId);
      logDose(context, { compoundId, amountMicros: 1_000_000, note: text });
      saveMemoryItem(context, { kind: 'goal', text });
      createBiometric(context, { ...buildWeightInput('2027-01-06', 80), text });
    }
    const rows = Array.from({ length: 100 }, (_, index) => buildLabRow(`Marker ${index}`, '1'));
    await createLabReport(context, buildLabReport('2027-01-05', rows));
    expect(buildText().length).toBeLessThan(20_000);
    expect(buildText()).toMatch(/\(\d+ more not shown\)/);
  });
});
