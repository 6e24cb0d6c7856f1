import {
  createPersonAmbiguity,
  type Ambiguity,
  type AmbiguityTopic,
  type ImportAnswers,
} from './ambiguity';
import type { Spreadsheet } from './file/readSpreadsheet';
import type { SpreadsheetRow } from './file/splitRows';
import type { Layout } from './importFields';
import type { ImportRecord, RejectedRow } from './importRecord';
import { createFileContext } from './rows/createFileContext';
import { BIOMETRIC_COLUMN_READERS, readTypedBiometric } from './rows/readBiometrics';
import { readDose } from './rows/readDose';
import { readLab } from './rows/readLab';
import { readProtocol } from './rows/readProtocol';
import { RowError, RowReader } from './rows/RowReader';

export interface ReadResult {
  records: ImportRecord[];
  rejectedRows: RejectedRow[];
  /** A row that depends on one of these is in neither list until it is answered. */
  ambiguities: Ambiguity[];
}

type RecordReader = (row: RowReader) => ImportRecord | null;

function listReaders({ kind, columns }: Layout): RecordReader[] {
  switch (kind) {
    case 'protocol':
      return [readProtocol];
    case 'dose':
      return [readDose, ...BIOMETRIC_COLUMN_READERS];
    case 'biometric':
      // Without a value column, a device's "Type" column holds remarks such as "Fasting".
      return columns.biometricType !== undefined && columns.value !== undefined
        ? [readTypedBiometric]
        : BIOMETRIC_COLUMN_READERS;
    case 'lab':
      return [readLab];
  }
}

function describeEmptyRow({ kind, columns }: Layout): string {
  const contentNames = [
    kind === 'dose' && 'dose',
    columns.weight !== undefined && 'weight',
    columns.glucose !== undefined && 'glucose',
    (columns.systolic ?? columns.bloodPressure) !== undefined && 'blood pressure',
    (columns.dayNote ?? columns.biometricType) !== undefined && 'note',
  ];
  return `This row has no ${contentNames.filter(Boolean).join(' or ')}.`;
}

/** An unquoted comma in a number or a note moves every later value into the next column. */
function hasShiftedCells({ cells }: SpreadsheetRow, spreadsheet: Spreadsheet, { columns }: Layout) {
  const columnCount = spreadsheet.headers.length;
  if (cells.length <= columnCount) return false;
  const isSplitNumber = (columnIndex = NaN) =>
    spreadsheet.delimiter === ',' &&
    /^\d+,\d+$/.test(`${cells[columnIndex]},${cells[columnIndex + 1]}`);
  return (
    cells.slice(columnCount).some(Boolean) ||
    [columns.amount, columns.weight, columns.glucose, columns.value].some((columnIndex) =>
      isSplitNumber(columnIndex),
    )
  );
}

const SHIFTED_CELLS_REASON =
  'This row has more values than the header has columns. Put quotes around a value that contains the separator.';

/** Null when the row is the user's own. */
function findPersonProblem(row: RowReader): string | Ambiguity | null {
  const { personNames, answers } = row.file;
  if (personNames.length < 2) return null;
  if (!answers.personName) return createPersonAmbiguity(row.lineNumber, personNames);
  const personName = row.getRawCell(row.file.columns.person);
  return personName === answers.personName ? null : `This row is not for ${answers.personName}.`;
}

/** Reads every row on its own, so that a bad row costs no other. */
export function readRecords(
  spreadsheet: Spreadsheet,
  layout: Layout,
  answers: ImportAnswers = {},
): ReadResult {
  const file = createFileContext(spreadsheet, layout, answers);
  const readers = listReaders(layout);
  const records: ImportRecord[] = [];
  const rejectedRows: RejectedRow[] = [];
  const ambiguities = new Map<AmbiguityTopic, Ambiguity>();

  function reportProblem(lineNumber: number, problem: string | Ambiguity) {
    const previous = rejectedRows.at(-1);
    if (typeof problem !== 'string') {
      if (!ambiguities.has(problem.topic)) ambiguities.set(problem.topic, problem);
    } else if (previous?.lineNumber !== lineNumber) {
      rejectedRows.push({ lineNumber, reason: problem });
    } else if (!previous.reason.includes(problem)) {
      previous.reason += ` ${problem}`;
    }
  }

  /** Returns false when the row holds nothing for `readRecord`. */
  function applyReader(readRecord: RecordReader, row: RowReader): boolean {
    try {
      const record = readRecord(row);
      if (record) records.push(record);
      return record !== null;
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      reportProblem(row.lineNumber, error.problem);
      return true;
    }
  }

  for (const row of spreadsheet.rows) {
    const rowReader = new RowReader(file, row);
    const problem = hasShiftedCells(row, spreadsheet, layout)
      ? SHIFTED_CELLS_REASON
      : findPersonProblem(rowReader);
    if (problem) {
      reportProblem(row.lineNumber, problem);
      continue;
    }
    const hasContent = readers.map((reader) => applyReader(reader, rowReader)).includes(true);
    if (!hasContent) reportProblem(row.lineNumber, describeEmptyRow(layout));
  }
  return { records, rejectedRows, ambiguities: [...ambiguities.values()] };
}
