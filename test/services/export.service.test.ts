import { writeCsvFiles } from '@/domain/export/writeCsv';
import { readSpreadsheet } from '@/domain/import/file/readSpreadsheet';
import { RECORD_KINDS } from '@/domain/import/importRecord';
import { MAX_NOTE_LENGTH, MAX_SPREADSHEET_BYTES } from '@/domain/limits';
import { listCompounds } from '@/services/compound.service';
import { exportSpreadsheet, shareSampleSpreadsheet } from '@/services/export.service';
import { commitImport } from '@/services/importCommit.service';
import { findNextOpenDose } from '@/services/scheduledDose.service';

import { createTestContext, type TestContext } from '../support/createTestContext';
import {
  DOSE_HEADER,
  importFile,
  joinLines,
  listStatuses,
  previewFile,
} from '../support/importFile';
import { seedCompound, seedVersion } from '../support/scheduleBuilders';
import { grantPaidTier } from '../support/setTier';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

const getSharedLines = () => context.shareSheet.getLastSharedText().split('\r\n');

async function exportDose(note: string) {
  await importFile(context, joinLines(DOSE_HEADER, `A,2027-01-01T20:00-03:30,0.25,mg,,,${note}`));
  await exportSpreadsheet(context, 'dose');
}

describe('exportSpreadsheet', () => {
  it("writes the spec's dose columns, and keeps the offset", async () => {
    await exportDose('');
    expect(getSharedLines()).toEqual([
      `${DOSE_HEADER},scheduled_date,slot`,
      'A,2027-01-01T20:00:00-03:30,0.25,mg,taken,,,,',
      '',
    ]);
  });

  it('shares a dated file that starts with a byte-order mark', async () => {
    await exportDose('');
    const [file] = context.shareSheet.sharedFiles;
    expect(file).toMatchObject({ name: 'vialnote-doses-2027-01-04.csv', mimeType: 'text/csv' });
    expect([...(file?.content.slice(0, 3) ?? [])]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it('uses semicolons and decimal commas where the phone does', async () => {
    context.locale.settings.decimalSeparator = ',';
    await exportDose('');
    expect(getSharedLines()[1]).toContain(';0,25;mg;');
  });

  it.each(['=1+1', '+46 70', '-2 kg', '@home', '4-10'])('keeps %s as text', async (note) => {
    await exportDose(note);
    expect(getSharedLines()[1]).toContain(`,"'${note}",`);
  });

  it('keeps 5.3 as text where a spreadsheet would take it for a date', async () => {
    context.locale.settings.decimalSeparator = ',';
    await importFile(context, joinLines('date,marker,value', '2027-01-01,A,5.3'));
    await exportSpreadsheet(context, 'lab');
    expect(getSharedLines()[1]).toContain(`;"'5.3";`);
  });

  it('writes only the version in force for each effective date', async () => {
    const { id } = seedCompound(context);
    seedVersion(context, id, { doseMicros: 2_000_000, validFrom: '2027-01-01T00:00:00.000Z' });
    seedVersion(context, id, { doseMicros: 3_000_000 });
    await exportSpreadsheet(context, 'protocol');
    expect(getSharedLines().slice(1)).toEqual([expect.stringContaining(',daily,3,'), '']);
  });

  it('shares no empty file', async () => {
    await expect(exportSpreadsheet(context, 'lab')).rejects.toMatchObject({
      code: 'nothingToExport',
    });
  });

  it('splits an export that would be too large to import', () => {
    const row = { type: 'note', note: 'x'.repeat(MAX_NOTE_LENGTH) };
    const files = writeCsvFiles('biometric', Array(10_000).fill(row), '.');
    expect(files.map((bytes) => bytes.length <= MAX_SPREADSHEET_BYTES)).toEqual([true, true]);
    expect(files.map((bytes) => bytes.filter((byte) => byte === 0x0a).length)).toEqual([
      5_001, 5_001,
    ]);
  });
});

describe.each(['.', ','] as const)('the sample pack with "%s" decimals', (decimalSeparator) => {
  it('imports cleanly and schedules nothing', async () => {
    context.locale.settings.decimalSeparator = decimalSeparator;
    grantPaidTier(context);
    for (const kind of RECORD_KINDS) {
      await shareSampleSpreadsheet(context, kind);
      const bytes = context.shareSheet.sharedFiles.at(-1)?.content as Uint8Array;
      const plan = await previewFile(context, bytes);
      expect(listStatuses(plan)).toEqual(readSpreadsheet(bytes).rows.map(() => 'new'));
      await commitImport(context, { plan });
    }
    const nextDoses = listCompounds(context).map(({ id }) =>
      findNextOpenDose(context, { compoundId: id, fromDate: '2027-01-04' }),
    );
    expect(nextDoses).toEqual([null, null]);
  });
});
