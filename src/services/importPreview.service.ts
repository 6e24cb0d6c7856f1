import { selectCompoundVersions } from '@/db/queries/schedule.queries';
import {
  selectSpreadsheetBiometrics,
  selectSpreadsheetDoseLogs,
  selectSpreadsheetLabMarkers,
} from '@/db/queries/spreadsheet.queries';
import type { ImportAnswers } from '@/domain/import/ambiguity';
import { assertSpreadsheetSize } from '@/domain/import/file/decodeSpreadsheet';
import { readSpreadsheet, type Spreadsheet } from '@/domain/import/file/readSpreadsheet';
import type { Layout } from '@/domain/import/importFields';
import type { ImportMappings, ImportPlan, StoredData } from '@/domain/import/plan/importPlan';
import { NO_MAPPINGS, planImport } from '@/domain/import/plan/planImport';
import { readRecords } from '@/domain/import/readRecords';

import { listCompounds } from './compound.service';
import type { ServiceContext } from './context';
import { listSites } from './site.service';
import { yieldToEventLoop } from './yieldToEventLoop';

export interface PickedSpreadsheet {
  fileName: string;
  spreadsheet: Spreadsheet;
}

export interface ImportRequest {
  spreadsheet: Spreadsheet;
  layout: Layout;
  answers?: ImportAnswers;
  mappings?: ImportMappings;
}

/** Resolves to null when the user cancels. */
export async function pickSpreadsheet({
  documentPicker,
}: ServiceContext): Promise<PickedSpreadsheet | null> {
  const document = await documentPicker.pickDocument();
  if (!document) return null;
  try {
    assertSpreadsheetSize(document.byteCount);
    return { fileName: document.name, spreadsheet: readSpreadsheet(await document.readBytes()) };
  } finally {
    document.discard();
  }
}

function getStoredData(context: ServiceContext): StoredData {
  const { db } = context;
  return {
    compounds: listCompounds(context),
    siteNames: listSites(context).map(({ name }) => name),
    listVersions: (compoundId) => selectCompoundVersions(db, compoundId),
    listDoseLogs: (filter) => selectSpreadsheetDoseLogs(db, filter),
    listBiometrics: (filter) => selectSpreadsheetBiometrics(db, filter),
    listLabMarkers: (filter) => selectSpreadsheetLabMarkers(db, filter),
  };
}

export async function previewImport(
  context: ServiceContext,
  { spreadsheet, layout, answers, mappings = NO_MAPPINGS }: ImportRequest,
): Promise<ImportPlan> {
  await yieldToEventLoop();
  const readResult = readRecords(spreadsheet, layout, answers);
  const now = context.clock.getNow().toISOString();
  return planImport(readResult, getStoredData(context), mappings, now);
}
