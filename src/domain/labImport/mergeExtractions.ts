import type { PageExtraction } from './parseExtraction';

export interface ReportExtraction extends PageExtraction {
  /** Indexes into the merged pages. */
  emptyPageIndexes: number[];
}

export function mergeExtractions(pages: readonly PageExtraction[]): ReportExtraction {
  const pagesWithRows = pages.filter(({ rows }) => rows.length > 0);
  // A cover page can be the only one that shows the date.
  const date = [...pagesWithRows, ...pages].find((page) => page.date)?.date ?? null;
  // Overlapping photos repeat rows.
  const rowsByText = new Map(
    pages
      .flatMap(({ rows }) => rows)
      .map((row) => [JSON.stringify([row.name, row.valueText, row.unit, row.rangeText]), row]),
  );
  return {
    labName: pages.find((page) => page.labName)?.labName ?? null,
    date,
    time: pages.find((page) => page.date === date && page.time)?.time ?? null,
    rows: [...rowsByText.values()],
    emptyPageIndexes: pages.flatMap(({ rows }, index) => (rows.length === 0 ? index : [])),
  };
}
