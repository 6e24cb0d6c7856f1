import { fromBase64 } from '@exodus/bytes/base64.js';

import { selectReportIdsByDate } from '@/db/queries/labImport.queries';
import { selectLabReport, selectReportMarkers } from '@/db/queries/labs.queries';
import type { Destination } from '@/domain/advisor/providerConfig';
import { countRepeatedRows } from '@/domain/labImport/countRepeatedRows';
import { EXTRACTION_PROMPT } from '@/domain/labImport/extractionPrompt';
import { listPdfPages, type LabPage, type OriginalPage } from '@/domain/labImport/labPage';
import { PAGE_LONG_EDGE, type PageImage } from '@/domain/labImport/pageImage';
import { parseExtraction, type PageExtraction } from '@/domain/labImport/parseExtraction';
import type { PrintedLabRow } from '@/domain/labs/labReport';
import type { LabReportInput } from '@/domain/labs/labReportRules';
import type { LocalDate } from '@/domain/time/localDate';
import type { PickedDocument } from '@/platform/documentPicker';

import { sendPages } from './advisor/providerRequest.service';
import type { ServiceContext } from './context';
import { countPdfPages, renderPdfPage } from './labPages.service';
import { createLabReport } from './labs.service';

export type LabOriginal =
  { source: 'photo'; images: PageImage[] } | { source: 'pdf'; document: PickedDocument };

interface ExtractLabPageArgument {
  page: LabPage;
  /** The provider and hostname that the consent sheet named. */
  approvedDestination: Destination;
  signal: AbortSignal;
}

/** One page per request fits small local models and the providers' limits on image count. */
export async function extractLabPage(
  context: ServiceContext,
  { page, approvedDestination, signal }: ExtractLabPageArgument,
): Promise<PageExtraction> {
  const { base64 } =
    page.type === 'photo'
      ? page.image
      : await renderPdfPage(context, { ...page, longEdge: PAGE_LONG_EDGE });
  const request = { instruction: EXTRACTION_PROMPT, pagesBase64: [base64] };
  return parseExtraction(await sendPages(context, { ...request, approvedDestination, signal }));
}

export interface DuplicateReport {
  reportId: string;
  date: LocalDate;
  repeatedRowCount: number;
}

/** Finds the saved report of `date` that shares the most results with `rows`, if any does. */
export function findDuplicateReport(
  { db }: ServiceContext,
  { date, rows }: { date: LocalDate; rows: readonly PrintedLabRow[] },
): DuplicateReport | null {
  const [duplicate] = selectReportIdsByDate(db, date)
    .map((reportId) => {
      const repeatedRowCount = countRepeatedRows(rows, selectReportMarkers(db, reportId));
      return { reportId, date, repeatedRowCount };
    })
    .filter(({ repeatedRowCount }) => repeatedRowCount > 0)
    .sort((first, second) => second.repeatedRowCount - first.repeatedRowCount);
  return duplicate ?? null;
}

/** Returns the report's id. After a failure, neither the report nor any of its files remains. */
export async function saveImportedReport(
  context: ServiceContext,
  { input, original }: { input: LabReportInput; original: LabOriginal },
): Promise<string> {
  const { fileStore, createId } = context;
  const files =
    original.source === 'pdf'
      ? [{ name: `${createId()}.pdf`, bytes: await original.document.readBytes() }]
      : original.images.map(({ base64 }) => ({
          name: `${createId()}.jpg`,
          bytes: fromBase64(base64),
        }));
  try {
    for (const { name, bytes } of files) await fileStore.writeFile(name, bytes);
    const filePaths = files.map(({ name }) => name);
    return createLabReport(context, { ...input, source: original.source, filePaths });
  } catch (error) {
    for (const { name } of files) fileStore.deleteFile(name);
    throw error;
  }
}

/** A file is missing while sync has not delivered it, or when a backup left it out. */
export async function getLabOriginal(context: ServiceContext, reportId: string) {
  const { db, fileStore } = context;
  const { date, filePaths } = selectLabReport(db, reportId);
  const presentNames = filePaths.filter((name) => fileStore.getFileSize(name) !== null);
  const pages: OriginalPage[] = [];
  for (const name of presentNames) {
    const fileUri = fileStore.getFileUri(name);
    if (name.endsWith('.pdf'))
      pages.push(...listPdfPages(fileUri, await countPdfPages(context, fileUri)));
    else pages.push({ type: 'file', fileUri });
  }
  return { date, pages, missingFileCount: filePaths.length - presentNames.length };
}
