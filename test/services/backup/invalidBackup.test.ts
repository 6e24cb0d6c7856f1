import { MAX_BACKUP_BYTES } from '@/domain/limits';
import { logDose } from '@/services/dose.service';

import { createBackupText, openBackupText, restoreBackupText } from '../../support/backupFiles';
import { createTestContext } from '../../support/createTestContext';
import { readRecords, seedAllTables } from '../../support/recordFixtures';

type Row = Record<string, unknown>;

let backupText: string;

beforeAll(async () => {
  const context = await createTestContext();
  const { compoundId } = await seedAllTables(context);
  logDose(context, { compoundId });
  logDose(context, { compoundId });
  backupText = await createBackupText(context);
});

function editRecord(tableName: string, index: number, changes: Row): string {
  const backup = JSON.parse(backupText);
  Object.assign(backup.records[tableName][index], changes);
  return JSON.stringify(backup);
}

function editBackup(changes: Row): string {
  return JSON.stringify({ ...JSON.parse(backupText), ...changes });
}

it.each<[string, number, Row, string]>([
  ['dose_logs', 1, { amountMicros: 'many' }, 'dose 2 of 3 has an invalid “amountMicros”'],
  ['dose_logs', 1, { takenAt: '2027-02-30T08:00:00.000Z' }, 'dose 2 of 3 has an invalid “takenAt”'],
  ['dose_logs', 2, { compoundId: 'unknown' }, 'dose 3 of 3 belongs to a compound that is missing'],
  [
    'schedule_versions',
    0,
    { type: 'everyN', everyN: 0 },
    'schedule 1 of 1 has an invalid “everyN”',
  ],
  ['biometrics', 0, { unit: 'mmol/L' }, 'biometric 1 of 1 has an invalid “unit”'],
  [
    'lab_reports',
    0,
    { filePaths: ['../SQLite/vialnote.db'] },
    'lab report 1 of 1 has an invalid “filePaths”',
  ],
])(
  'changes nothing and names the record when %s[%i] has %j',
  async (tableName, index, changes, expectedText) => {
    const context = await createTestContext();

    await expect(
      restoreBackupText(context, editRecord(tableName, index, changes)),
    ).rejects.toMatchObject({
      userMessage: expect.stringContaining(expectedText),
    });
    expect(Object.values(readRecords(context)).flat()).toEqual([]);
    expect(context.fileStore.files.size).toBe(0);
  },
);

it.each<[string, () => string | Uint8Array, string]>([
  ['truncated', () => backupText.slice(0, -20), 'truncatedBackup'],
  ['empty', () => '', 'truncatedBackup'],
  ['a spreadsheet', () => 'compound,amount\nSemaglutide,1', 'notABackup'],
  ["another app's JSON", () => '{"version":1,"records":{}}', 'notABackup'],
  ['binary', () => Uint8Array.of(0x50, 0x4b, 3, 4, 0xff), 'notABackup'],
  ['of a newer version', () => editBackup({ version: 2, records: null }), 'backupTooNew'],
  ['too large', () => new Uint8Array(MAX_BACKUP_BYTES + 1), 'backupTooLarge'],
  ['without a table', () => editBackup({ records: {} }), 'invalidBackup'],
  [
    'holding a path as a file name',
    () => editBackup({ files: { '../a.pdf': 'AA==' } }),
    'invalidBackup',
  ],
  ['holding a damaged original', () => editBackup({ files: { 'a.pdf': '%%%' } }), 'invalidBackup'],
  [
    'repeating an id',
    () => editRecord('dose_logs', 1, JSON.parse(backupText).records.dose_logs[0]),
    'invalidBackup',
  ],
])('rejects a file that is %s', async (_name, getContent, code) => {
  await expect(openBackupText(await createTestContext(), getContent())).rejects.toMatchObject({
    code,
  });
});

it.each<[string, (text: string) => string | Uint8Array]>([
  ['a byte-order mark', (text) => `\ufeff${text}`],
  ['UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  [
    'indentation and CRLF',
    (text) => JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n'),
  ],
])('reads a backup that an editor saved with %s', async (_name, save) => {
  const [context, expectedContext] = [await createTestContext(), await createTestContext()];
  await restoreBackupText(context, save(backupText));
  await restoreBackupText(expectedContext, backupText);

  expect(readRecords(context)).toEqual(readRecords(expectedContext));
});
