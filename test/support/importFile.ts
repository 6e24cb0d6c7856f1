import type { ImportAnswers } from '@/domain/import/ambiguity';
import { readSpreadsheet } from '@/domain/import/file/readSpreadsheet';
import { listEntries, type ImportPlan } from '@/domain/import/plan/importPlan';
import { readRecords, type ReadResult } from '@/domain/import/readRecords';
import { recognizeLayout } from '@/domain/import/recognizeLayout';
import type { ServiceContext } from '@/services/context';
import { commitImport } from '@/services/importCommit.service';
import { previewImport, type ImportRequest } from '@/services/importPreview.service';

type FileContent = string | Uint8Array;

export const DOSE_HEADER = 'compound,taken_at_iso,amount,unit,status,site,note';

export const joinLines = (...lines: string[]) => `${lines.join('\n')}\n`;

/** A doses file of `rowCount` rows, 90 minutes apart and ending before 2027. */
export function buildDosesCsv(rowCount: number): string {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const takenAt = new Date(Date.UTC(2027, 0, 1) - (rowCount - index) * 90 * 60_000);
    const takenAtText = takenAt.toISOString().replace('.000Z', '+01:00');
    const note = index % 10 === 0 ? '"Sore, briefly"' : '';
    return `Compound ${index % 8},${takenAtText},${0.25 * (1 + (index % 4))},mg,taken,Left thigh,${note}`;
  });
  return `${DOSE_HEADER}\n${rows.join('\n')}\n`;
}

function openFile(content: FileContent) {
  const spreadsheet = readSpreadsheet(
    typeof content === 'string' ? new TextEncoder().encode(content) : content,
  );
  const layout = recognizeLayout(spreadsheet.headers);
  if (!layout) throw new Error(`headers are not recognized: ${spreadsheet.headers.join(',')}`);
  return { spreadsheet, layout };
}

export function readFile(content: FileContent, answers?: ImportAnswers): ReadResult {
  const { spreadsheet, layout } = openFile(content);
  return readRecords(spreadsheet, layout, answers);
}

export function previewFile(
  context: ServiceContext,
  content: FileContent,
  options?: Pick<ImportRequest, 'answers' | 'mappings'>,
): Promise<ImportPlan> {
  return previewImport(context, { ...openFile(content), ...options });
}

export async function importFile(...args: Parameters<typeof previewFile>) {
  return commitImport(args[0], { plan: await previewFile(...args) });
}

export function listStatuses(plan: ImportPlan): string[] {
  return listEntries(plan).map(({ status }) => status);
}
