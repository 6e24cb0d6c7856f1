import { countRecordsByKind, selectSpreadsheetDoseLogs } from '@/db/queries/spreadsheet.queries';
import { selectCompoundVersions } from '@/db/queries/schedule.queries';
import { updateRecord } from '@/db/records';
import { compounds } from '@/db/schema/compounds';
import { labReports } from '@/db/schema/labs';
import { NO_MAPPINGS } from '@/domain/import/plan/planImport';
import { findPause } from '@/domain/schedule/timeline';
import { listCompounds } from '@/services/compound.service';
import { listCompoundLocks } from '@/services/compoundLock.service';
import { deleteDoseLog, updateDoseLog } from '@/services/dose.service';
import { commitImport } from '@/services/importCommit.service';
import { pickSpreadsheet } from '@/services/importPreview.service';
import { findNextOpenDose, listScheduledDoses } from '@/services/scheduledDose.service';
import { listSites } from '@/services/site.service';

import { createTestContext, type TestContext } from '../support/createTestContext';
import { seedImportedDose } from '../support/healthBuilders';
import {
  buildDosesCsv,
  DOSE_HEADER,
  importFile,
  joinLines,
  listStatuses,
  previewFile,
} from '../support/importFile';
import { seedCompound, seedVersion } from '../support/scheduleBuilders';

const DOSE_ROW = 'Semaglutide,2027-01-01 08:00,1,mg,taken,,';
const DOSE_FILE = joinLines(DOSE_HEADER, DOSE_ROW);
const PROTOCOL_HEADER = 'compound,unit,type,dose,slots,start_date,effective_date,paused';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext({ now: '2027-01-04T07:30:00' });
});

const listLogs = () => selectSpreadsheetDoseLogs(context.db);

describe('duplicates', () => {
  it('writes nothing for a preview', async () => {
    await previewFile(context, DOSE_FILE);
    expect(countRecordsByKind(context.db)).toMatchObject({ protocol: 0, dose: 0 });
  });

  it.each([
    ['doses', DOSE_FILE],
    ['biometrics', joinLines('Date,Weight (kg)', '2027-01-01,80')],
    ['labs', joinLines('date,marker,value,unit', '2027-01-01,Glucose,5.4,mmol/L')],
    ['a schedule', joinLines(PROTOCOL_HEADER, 'A,mg,daily,1,morning,2027-01-01')],
    ['a compound', joinLines('compound,unit,default_dose', 'A,mg,1')],
  ])('finds %s again in a file with CRLF and a byte-order mark', async (_name, text) => {
    expect(await importFile(context, text)).toMatchObject({ outcome: 'completed', savedCount: 1 });
    const plan = await previewFile(context, `\ufeff${text.replaceAll('\n', '\r\n')}`);
    expect(listStatuses(plan)).toEqual(['duplicate']);
  });

  it('imports the first of the rows that share a key', async () => {
    const text = joinLines(DOSE_HEADER, DOSE_ROW, DOSE_ROW.toUpperCase(), `${DOSE_ROW}Sore`);
    expect((await previewFile(context, text)).doses).toMatchObject([
      { status: 'new' },
      { status: 'duplicate', repeatedLineNumber: 2 },
      { status: 'conflict', repeatedLineNumber: 2 },
    ]);
  });

  it('never overwrites a record whose content differs', async () => {
    await importFile(context, DOSE_FILE);
    await importFile(context, joinLines(DOSE_HEADER, `${DOSE_ROW}Sore`));
    expect(listLogs()).toMatchObject([{ note: null }]);
  });

  it('recognizes an imported dose whose time was edited since', async () => {
    await importFile(context, DOSE_FILE);
    updateDoseLog(context, { id: listLogs()[0]?.id ?? '', takenAt: '2026-12-01T08:00:00.000Z' });
    expect(listStatuses(await previewFile(context, DOSE_FILE))).toEqual(['conflict']);
  });

  it('imports a deleted dose again', async () => {
    await importFile(context, DOSE_FILE);
    deleteDoseLog(context, listLogs()[0]?.id ?? '');
    await importFile(context, DOSE_FILE);
    expect(listLogs()).toHaveLength(1);
  });

  it('matches a lab result by marker alias, value and unit', async () => {
    await importFile(context, joinLines('date,marker,value,unit', '2027-01-01,Glucose,5.4,mmol/L'));
    const text = joinLines(
      'date;marker;value;unit',
      '2027-01-01;Glukose;5,40;mmol/l',
      '2027-01-01;Glukose;5,5;mmol/l',
    );
    expect(listStatuses(await previewFile(context, text))).toEqual(['duplicate', 'new']);
  });

  it('derives the same ids on another device', async () => {
    const otherContext = await createTestContext();
    seedCompound(otherContext, { name: 'SEMAGLUTIDE' });
    await importFile(context, DOSE_FILE);
    await importFile(otherContext, DOSE_FILE);
    expect(selectSpreadsheetDoseLogs(otherContext.db)[0]?.id).toBe(listLogs()[0]?.id);
  });
});

describe('a dose close to an equal one', () => {
  it.each([
    ['2027-01-01T07:00', 'probable'],
    ['2027-01-01T08:59', 'probable'],
    ['2027-01-01T09:01', 'new'],
  ])('with a log at %s is %s', async (localTime, expectedStatus) => {
    seedImportedDose(context, seedCompound(context).id, localTime);
    expect(listStatuses(await previewFile(context, DOSE_FILE))).toEqual([expectedStatus]);
  });

  it.each([
    ['2027-01-01T20:00', 'probable'],
    ['2027-01-02T08:00', 'new'],
  ])('without a time, and with a log at %s, is %s', async (localTime, expectedStatus) => {
    seedImportedDose(context, seedCompound(context).id, localTime);
    const plan = await previewFile(context, DOSE_FILE.replace(/[T ]08:00[^,]*/, ''));
    expect(listStatuses(plan)).toEqual([expectedStatus]);
  });

  it.each([
    [[], 1],
    [[2], 2],
  ])('with lines %j ticked leaves %i logs', async (lineNumbers, expectedCount) => {
    seedImportedDose(context, seedCompound(context).id, '2027-01-01T08:10');
    const plan = await previewFile(context, DOSE_FILE);
    await commitImport(context, { plan, includedLineNumbers: new Set(lineNumbers) });
    expect(listLogs()).toHaveLength(expectedCount);
  });

  it('is new when the stored one came from the same file', async () => {
    await importFile(context, DOSE_FILE);
    const text = joinLines(DOSE_HEADER, DOSE_ROW, DOSE_ROW.replace('08:00', '08:30'));
    expect(listStatuses(await previewFile(context, text))).toEqual(['duplicate', 'new']);
  });
});

describe('compounds and sites', () => {
  it('creates a compound whose default dose is the latest one', async () => {
    await importFile(context, joinLines(DOSE_HEADER, 'A,2027-01-02,5,mg', 'a,2027-01-01,2.5,mg'));
    expect(listCompounds(context)).toMatchObject([{ name: 'A', defaultDoseMicros: 5_000_000 }]);
  });

  it('rejects a row in another unit than its compound', async () => {
    seedCompound(context, { unit: 'mcg' });
    expect(await previewFile(context, DOSE_FILE)).toMatchObject({
      doses: [],
      rejectedRows: [{ lineNumber: 2, reason: expect.stringContaining('measured in mcg') }],
    });
  });

  it('finds an imported compound after it was renamed', async () => {
    await importFile(context, DOSE_FILE);
    updateRecord(context, compounds, listCompounds(context)[0]?.id ?? '', { name: 'Weekly shot' });
    expect(listStatuses(await previewFile(context, DOSE_FILE))).toEqual(['duplicate']);
  });

  it('adds doses to the compound that a name is mapped to, and only once', async () => {
    const { id } = seedCompound(context, { name: 'Weekly shot' });
    const mappings = { ...NO_MAPPINGS, compoundIds: new Map([['semaglutide', id]]) };
    await importFile(context, DOSE_FILE, { mappings });
    await importFile(context, DOSE_FILE);
    expect(listLogs()).toMatchObject([{ compoundId: id }]);
    expect(listCompounds(context)).toHaveLength(1);
  });

  it('creates only the sites that are unknown and not mapped', async () => {
    const rows = ['LEFT THIGH', 'Calf', 'Stomach - Upper Left'].map(
      (site, index) => `A,2027-01-0${index + 1},1,mg,taken,${site}`,
    );
    const text = joinLines(DOSE_HEADER, ...rows);
    const { nameKey = '', suggestedName } =
      (await previewFile(context, text)).unknownSites[1] ?? {};
    const siteNames = new Map([[nameKey, suggestedName ?? '']]);

    await importFile(context, text, { mappings: { ...NO_MAPPINGS, siteNames } });

    expect(listLogs().map(({ site }) => site)).toEqual([
      'Left thigh',
      'Calf',
      'Abdomen, upper left',
    ]);
    expect(listSites(context).filter(({ isCustom }) => isCustom)).toMatchObject([
      { name: 'Calf', isInRotation: false },
    ]);
  });

  it('locks the imported compound, not the existing one, on the free tier', async () => {
    seedCompound(context, { name: 'Mine' });
    await importFile(context, DOSE_FILE);
    expect(listCompoundLocks(context)).toMatchObject([
      { name: 'Mine', isLocked: false },
      { name: 'Semaglutide', isLocked: true },
    ]);
  });
});

it.each([
  ['an amount 1,000 times the default', joinLines(DOSE_HEADER, 'Semaglutide,2027-01-01,1000,mg')],
  ['a dose in the future', joinLines(DOSE_HEADER, 'Semaglutide,2027-04-01,1,mg')],
  ['an implausible weight', joinLines('Date,Weight (kg)', '2027-01-01,720')],
])('lists %s as new and unusual', async (_name, text) => {
  seedCompound(context);
  expect((await previewFile(context, text)).unusualEntries).toMatchObject([{ status: 'new' }]);
});

describe('schedules and reports', () => {
  it("fills tonight's dose with one imported for this morning", async () => {
    const compoundId = seedCompound(context).id;
    seedVersion(context, compoundId, { slots: ['night'] });
    await importFile(context, joinLines(DOSE_HEADER, 'Semaglutide,2027-01-04 07:00,1,mg'));

    const range = { startDate: '2027-01-04', endDate: '2027-01-04' };
    expect(listScheduledDoses(context, { range })).toMatchObject([{ state: 'taken' }]);
    expect(findNextOpenDose(context, { compoundId, fromDate: '2027-01-04' })?.date).toBe(
      '2027-01-05',
    );
  });

  it('rejects a schedule for an archived compound', async () => {
    seedCompound(context, { name: 'A', isArchived: true });
    const text = joinLines(PROTOCOL_HEADER, 'A,mg,daily,1,morning,2027-01-01');
    expect((await previewFile(context, text)).rejectedRows[0]?.reason).toContain('A is archived');
  });

  it('keeps separate pauses apart', async () => {
    const rows = ['01-01,yes', '02-01,', '03-01,yes'].map(
      (cells) => `A,mg,daily,1,morning,2026-01-01,2026-${cells}`,
    );
    await importFile(context, joinLines(PROTOCOL_HEADER, ...rows));
    const versions = selectCompoundVersions(context.db, listCompounds(context)[0]?.id ?? '');
    expect(findPause(versions, '2027-01-04')).toMatchObject({
      version: { effectiveDate: '2026-03-01' },
      suspendedSteps: [],
    });
  });

  it('makes one lab report for each draw', async () => {
    const rows = ['2026-12-01,A,1', '2027-01-01,A,2', '2026-12-01,B,3'];
    await importFile(context, joinLines('date,marker,value', ...rows));
    expect(context.db.select().from(labReports).orderBy(labReports.date).all()).toMatchObject([
      { date: '2026-12-01', source: 'import' },
      { date: '2027-01-01', source: 'import' },
    ]);
  });
});

describe('an interrupted import', () => {
  const ROW_COUNT = 5_600;
  const LARGE_FILE = buildDosesCsv(ROW_COUNT);

  async function expectRerunToComplete(savedCount: number) {
    expect(listLogs()).toHaveLength(savedCount);
    const result = await importFile(context, LARGE_FILE);
    expect(result).toMatchObject({ outcome: 'completed', savedCount: ROW_COUNT - savedCount });
    expect(countRecordsByKind(context.db)).toMatchObject({ protocol: 8, dose: ROW_COUNT });
  }

  it('completes with no duplicate after a write has failed', async () => {
    context.db.executeSql(`CREATE TRIGGER fail_insert BEFORE INSERT ON dose_logs
      WHEN NEW.taken_at > '2026-12-31' BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
    const result = await importFile(context, LARGE_FILE);
    context.db.executeSql('DROP TRIGGER fail_insert');

    expect(result).toMatchObject({ outcome: 'failed', errorCode: 'diskFull', savedCount: 5_000 });
    await expectRerunToComplete(result.savedCount);
  });

  it('completes with no duplicate after Cancel', async () => {
    const controller = new AbortController();
    const result = await commitImport(context, {
      plan: await previewFile(context, LARGE_FILE),
      signal: controller.signal,
      onProgress: ({ savedCount }) => savedCount > 0 && controller.abort(),
    });

    expect(result).toMatchObject({ outcome: 'cancelled', savedCount: 5_000 });
    await expectRerunToComplete(result.savedCount);
  });
});

it("removes the picker's copy of a file that cannot be read", async () => {
  context.documentPicker.queueDocument('log.xlsx', 'PK\x03\x04');
  await expect(pickSpreadsheet(context)).rejects.toMatchObject({ code: 'notCsv' });
  expect(context.documentPicker.temporaryFiles.size).toBe(0);
});
