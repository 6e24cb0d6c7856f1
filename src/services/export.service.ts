import { selectCompoundVersions } from '@/db/queries/schedule.queries';
import {
  countRecordsByKind,
  selectSpreadsheetBiometrics,
  selectSpreadsheetDoseLogs,
  selectSpreadsheetLabMarkers,
} from '@/db/queries/spreadsheet.queries';
import {
  toBiometricRow,
  toDoseRow,
  toLabRow,
  toProtocolRows,
  type ExportRow,
} from '@/domain/export/exportTables';
import { SAMPLE_PACK } from '@/domain/export/samplePack';
import { writeCsvFiles } from '@/domain/export/writeCsv';
import type { RecordKind } from '@/domain/import/importRecord';
import { buildTimeline } from '@/domain/schedule/timeline';
import { toLocalDate } from '@/domain/time/localDate';
import { UserError } from '@/domain/UserError';

import { listCompounds } from './compound.service';
import type { ServiceContext } from './context';

const FILE_NAME_STEMS: Record<RecordKind, string> = {
  protocol: 'protocol',
  dose: 'doses',
  biometric: 'biometrics',
  lab: 'labs',
};

function listExportRows(context: ServiceContext, kind: RecordKind): ExportRow<RecordKind>[] {
  const { db } = context;
  switch (kind) {
    case 'protocol':
      return listCompounds(context).flatMap((compound) =>
        toProtocolRows(compound, buildTimeline(selectCompoundVersions(db, compound.id))),
      );
    case 'dose': {
      const namesById = new Map(listCompounds(context).map(({ id, name }) => [id, name]));
      return selectSpreadsheetDoseLogs(db).map((log) =>
        toDoseRow(log, namesById.get(log.compoundId)),
      );
    }
    case 'biometric':
      return selectSpreadsheetBiometrics(db).map(toBiometricRow);
    case 'lab':
      return selectSpreadsheetLabMarkers(db).map(toLabRow);
  }
}

async function shareRows(
  { locale, shareSheet }: ServiceContext,
  kind: RecordKind,
  rows: readonly ExportRow<RecordKind>[],
  nameSuffix: string,
): Promise<void> {
  const files = writeCsvFiles(kind, rows, locale.getSettings().decimalSeparator);
  for (const [index, content] of files.entries()) {
    const partSuffix = files.length > 1 ? `-part-${index + 1}-of-${files.length}` : '';
    const name = `vialnote-${FILE_NAME_STEMS[kind]}-${nameSuffix}${partSuffix}.csv`;
    await shareSheet.shareFile({ name, mimeType: 'text/csv', content });
  }
}

export function countExportRecords({ db }: ServiceContext): Record<RecordKind, number> {
  return countRecordsByKind(db);
}

export async function exportSpreadsheet(context: ServiceContext, kind: RecordKind): Promise<void> {
  const rows = listExportRows(context, kind);
  if (rows.length === 0) {
    throw new UserError(`there are no records of kind ${kind}`, {
      code: 'nothingToExport',
      userMessage: 'There is nothing to export here yet.',
    });
  }
  await shareRows(context, kind, rows, toLocalDate(context.clock.getNow()));
}

export function shareSampleSpreadsheet(context: ServiceContext, kind: RecordKind): Promise<void> {
  return shareRows(context, kind, SAMPLE_PACK[kind], 'sample');
}
