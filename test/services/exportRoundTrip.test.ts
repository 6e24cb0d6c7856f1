import fc from 'fast-check';

import { selectCompoundVersions } from '@/db/queries/schedule.queries';
import {
  countRecordsByKind,
  selectSpreadsheetBiometrics,
  selectSpreadsheetDoseLogs,
  selectSpreadsheetLabMarkers,
} from '@/db/queries/spreadsheet.queries';
import { insertRecord } from '@/db/records';
import { biometrics } from '@/db/schema/biometrics';
import { doseLogs } from '@/db/schema/doseLogs';
import { labMarkers, labReports } from '@/db/schema/labs';
import { compareText } from '@/domain/compareText';
import { RECORD_KINDS } from '@/domain/import/importRecord';
import { parseLabRow } from '@/domain/labs/parseLabRow';
import { listCompounds } from '@/services/compound.service';
import { exportSpreadsheet } from '@/services/export.service';

import { createTestContext, type TestContext } from '../support/createTestContext';
import { exportedData, type ExportedData } from '../support/exportArbitraries';
import { importFile, listStatuses, previewFile } from '../support/importFile';
import { seedCompound, seedVersion } from '../support/scheduleBuilders';

/** Identity and bookkeeping, which a spreadsheet does not carry. */
const UNEXPORTED_FIELDS = /^(id|\w+Id|updatedAt|createdAt|validFrom|isImported|source)$/;

function seedData(context: TestContext, data: ExportedData) {
  for (const { versions, doses, ...fields } of data.compounds) {
    const { id: compoundId, unit } = seedCompound(context, fields);
    for (const version of versions) seedVersion(context, compoundId, version);
    for (const { when, expectedDose, ...dose } of doses) {
      const log = { ...dose, ...when, ...expectedDose, takenAt: when.instant, compoundId, unit };
      insertRecord(context, doseLogs, {
        ...log,
        id: context.createId(),
        isImported: false,
        deductions: [],
      });
    }
  }
  for (const { when, content } of data.biometrics) {
    const biometric = { ...content, ...when, recordedAt: when.instant };
    insertRecord(context, biometrics, { ...biometric, id: context.createId() });
  }
  for (const { when, hasTime, rows, ...fields } of data.labReports) {
    const reportId = context.createId();
    const drawTime = hasTime && {
      collectedAt: when.instant,
      utcOffsetMinutes: when.utcOffsetMinutes,
    };
    const report = { ...fields, ...drawTime, id: reportId, date: when.localDate };
    insertRecord(context, labReports, { ...report, source: 'manual', filePaths: [] });
    rows.forEach((row, rowIndex) => {
      const marker = { ...parseLabRow(row, fields.decimalSeparator), reportId, rowIndex };
      insertRecord(context, labMarkers, { ...marker, id: context.createId() });
    });
  }
}

function readExportedFields(context: TestContext): unknown {
  const { db } = context;
  const logs = selectSpreadsheetDoseLogs(db);
  const records = {
    compounds: listCompounds(context)
      .sort((left, right) => compareText(left.name, right.name))
      .map((compound) => ({
        ...compound,
        versions: selectCompoundVersions(db, compound.id),
        logs: logs.filter(({ compoundId }) => compoundId === compound.id),
      })),
    biometrics: selectSpreadsheetBiometrics(db),
    labs: selectSpreadsheetLabMarkers(db),
  };
  return JSON.parse(
    JSON.stringify(records, (field, value) => (UNEXPORTED_FIELDS.test(field) ? undefined : value)),
  );
}

function checkProperty(check: (source: TestContext, files: Uint8Array[]) => Promise<void>) {
  const property = fc.asyncProperty(
    exportedData,
    fc.constantFrom('.', ','),
    async (data, separator) => {
      const source = await createTestContext();
      source.locale.settings.decimalSeparator = separator;
      seedData(source, data);
      const counts = countRecordsByKind(source.db);
      for (const kind of RECORD_KINDS) if (counts[kind] > 0) await exportSpreadsheet(source, kind);
      await check(
        source,
        source.shareSheet.sharedFiles.map(({ content }) => content as Uint8Array),
      );
    },
  );
  return fc.assert(property, { seed: 20270104, numRuns: 40 });
}

it('gives only duplicates when an export is imported again', () =>
  checkProperty(async (source, files) => {
    for (const file of files) {
      const plan = await previewFile(source, file);
      expect(plan).toMatchObject({ rejectedRows: [], ambiguities: [] });
      expect(new Set(listStatuses(plan))).toEqual(new Set(['duplicate']));
    }
  }));

it('gives the same records and text on a fresh install', () =>
  checkProperty(async (source, files) => {
    const target = await createTestContext();
    for (const file of files) await importFile(target, file);
    expect(readExportedFields(target)).toEqual(readExportedFields(source));
  }));
