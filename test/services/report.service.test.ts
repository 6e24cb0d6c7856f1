import { REPORT_SECTIONS, type ReportRequest } from '@/domain/report/report';
import { findEarliestRecordDate, shareReport } from '@/services/report.service';

import { createTestContext, type TestContext } from '../support/createTestContext';
import { DOSE_HEADER, importFile, joinLines } from '../support/importFile';
import { seedCompound, seedVersion } from '../support/scheduleBuilders';

const LAB_HEADER = 'date,marker,value,unit,range';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext({ now: '2027-01-20T07:00:00' });
});

async function printReport(overrides: Partial<ReportRequest> = {}) {
  const range = { startDate: '2027-01-04', endDate: '2027-01-13' };
  await shareReport(context, { range, sections: REPORT_SECTIONS, personName: '', ...overrides });
  const html = context.pdfPrinter.printedDocuments.at(-1)?.html ?? '';
  const text = html.replace(/<style>[^]*<\/style>|<[^>]+>/g, ' ').replace(/\s+/g, ' ');
  return { html, text };
}

it('shares a PDF named for the period', async () => {
  await printReport();
  expect(context.shareSheet.sharedFiles).toMatchObject([
    { name: 'vialnote-report-2027-01-04-to-2027-01-13.pdf', mimeType: 'application/pdf' },
  ]);
});

it('says so in each section that the period leaves empty', async () => {
  expect((await printReport()).text.match(/Nothing was recorded/g)).toHaveLength(5);
});

it('lists the version in force at the start, and the changes within the period', async () => {
  const { id } = seedCompound(context);
  ['2026-11-01', '2026-12-01', '2027-01-10', '2027-01-14'].forEach((effectiveDate, index) =>
    seedVersion(context, id, { effectiveDate, doseMicros: (index + 1) * 1_000_000 }),
  );
  const { text } = await printReport({ sections: ['protocol'] });
  expect(text.match(/\d+ \w+ \d{4} \d mg/g)).toEqual(['1 Dec 2026 2 mg', '10 Jan 2027 3 mg']);
});

it('leaves out a version that only restarts the interval', async () => {
  const { id } = seedCompound(context);
  seedVersion(context, id, { type: 'everyN', everyN: 3 });
  seedVersion(context, id, { type: 'everyN', everyN: 3, startDate: '2027-01-08' });
  expect((await printReport()).text.match(/Every 3 days/g)).toHaveLength(1);
});

it('states the time from the last dose to a draw, only with the protocol', async () => {
  await importFile(context, joinLines(DOSE_HEADER, 'A,2027-01-04 08:00,50,mg'));
  const header = `${LAB_HEADER},time,lab_name`;
  await importFile(context, joinLines(header, '2027-01-07,Hematocrit,44,%,38-50,08:00,City Lab'));
  expect((await printReport()).text).toContain('7 Jan 2027 City Lab · 3 days after A 50 mg');
  expect((await printReport({ sections: ['labs'] })).text).not.toContain('50 mg');
});

it('summarizes doses that were logged without a schedule', async () => {
  const rows = ['A,2027-01-04,2.5,mg', 'A,2027-01-07,2.5,mg', 'A,2027-01-11,5,mg'];
  await importFile(context, joinLines(DOSE_HEADER, ...rows));
  expect((await printReport()).text).toContain(
    '4 Jan 2027 2.5 mg No schedule. 2 doses logged to 7 Jan 2027 11 Jan 2027 5 mg',
  );
});

it('counts taken, skipped, missed and other doses', async () => {
  seedVersion(context, seedCompound(context, { name: 'A' }).id);
  const rows = ['04 08:00,1,mg,taken', '04 20:00,1,mg,taken', '05 08:00,1,mg,skipped'];
  await importFile(context, joinLines(DOSE_HEADER, ...rows.map((row) => `A,2027-01-${row}`)));
  expect((await printReport({ sections: ['adherence'] })).text).toContain('A 10% 1 1 8 1');
});

it('shows the lab results of the period with their ranges and flags', async () => {
  const rows = ['2027-01-03,Hematocrit,44,%,38-50', '2027-01-05,Hematocrit,51.8,%,38-50'];
  await importFile(context, joinLines(LAB_HEADER, ...rows));
  const { text } = await printReport();
  expect(text).toContain('Hematocrit 5 Jan 2027 51.8 % 38-50 High');
  expect(text).not.toContain('44 %');
});

it('charts weight in the display unit, with its change', async () => {
  await importFile(context, joinLines('Date,Weight', '2027-01-04,80 kg', '2027-01-11,172 lb'));
  expect((await printReport()).text).toContain('Weight (kg) First 80 · Latest 78 · Change −2');
});

it('names no compound when only charts are chosen', async () => {
  seedVersion(context, seedCompound(context).id);
  await importFile(context, joinLines('Date,Weight (kg)', '2027-01-05,80'));
  expect((await printReport({ sections: ['charts'] })).text).not.toMatch(/Semaglutide|mg/);
});

it('keeps user text as text', async () => {
  const text = '<img src=x>';
  await importFile(context, joinLines(DOSE_HEADER, `${text},2027-01-04,1,mg,taken,,${text}`));
  await importFile(context, joinLines(LAB_HEADER, `2027-01-04${`,${text}`.repeat(4)}`));
  const { html } = await printReport({ personName: text });
  expect(html).not.toContain('<img');
  expect(html).toContain('&#60;img src=x&#62;');
});

it('finds the date of the oldest record of any kind', async () => {
  expect(findEarliestRecordDate(context)).toBeNull();
  await importFile(context, joinLines(DOSE_HEADER, 'A,2027-01-04,1,mg'));
  await importFile(context, joinLines(LAB_HEADER, '2025-06-01,A,1'));
  expect(findEarliestRecordDate(context)).toBe('2025-06-01');
});
