import type { ImportRecord } from '../importRecord';
import type { PlannedEntry, StoredRecordFilter, TextRange } from './importPlan';

interface Candidate<Row> {
  record: ImportRecord;
  row: Row;
}

interface DuplicateRule<Row> {
  getKey(row: Row): string;
  isSameContent(left: Row, right: Row): boolean;
}

export function haveEqualFields<Row>(left: Row, right: Row, fields: readonly (keyof Row)[]) {
  return fields.every((field) => left[field] === right[field]);
}

function findRange(texts: readonly string[]): TextRange {
  const [firstText = ''] = texts;
  return {
    start: texts.reduce((min, text) => (text < min ? text : min), firstText),
    end: texts.reduce((max, text) => (text > max ? text : max), firstText),
  };
}

/** `getPosition` returns a date or an instant. */
export function createStoredRecordFilter<Row extends { id: string }>(
  candidates: readonly Candidate<Row>[],
  getPosition: (row: Row) => string,
): StoredRecordFilter {
  return {
    ...findRange(candidates.map(({ row }) => getPosition(row))),
    idRange: findRange(candidates.map(({ row }) => row.id)),
  };
}

/** An imported record that the user has edited since has a new key, but is still found by its id. */
export function classifyEntries<Stored extends { id: string }, Row extends Stored>(
  candidates: readonly Candidate<Row>[],
  storedRows: readonly Stored[],
  { getKey, isSameContent }: DuplicateRule<Stored>,
): PlannedEntry<Row>[] {
  const storedByKey = new Map(storedRows.map((row) => [getKey(row), row]));
  const storedById = new Map(storedRows.map((row) => [row.id, row]));
  const earlierByKey = new Map<string, Candidate<Row>>();

  return candidates.map((candidate) => {
    const { record, row } = candidate;
    const key = getKey(row);
    const storedRow = storedByKey.get(key) ?? storedById.get(row.id);
    const earlier = storedRow ? undefined : earlierByKey.get(key);
    const original = storedRow ?? earlier?.row;
    if (!original) {
      earlierByKey.set(key, candidate);
      return { record, row, status: 'new', repeatedLineNumber: null };
    }
    const isSame = getKey(original) === key && isSameContent(original, row);
    const repeatedLineNumber = earlier?.record.lineNumber ?? null;
    return { record, row, status: isSame ? 'duplicate' : 'conflict', repeatedLineNumber };
  });
}
