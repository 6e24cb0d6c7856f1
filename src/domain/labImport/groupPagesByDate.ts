import type { LocalDate } from '../time/localDate';
import type { PageExtraction } from './parseExtraction';

export interface DatedPageGroup {
  date: LocalDate;
  pageIndexes: number[];
}

/**
 * One group for each collection date on a page with results, in page order. A page without such a
 * date continues the preceding group, or starts the first.
 */
export function groupPagesByDate(pages: readonly PageExtraction[]): DatedPageGroup[] {
  const dates = new Set(pages.flatMap(({ date, rows }) => (date && rows.length > 0 ? date : [])));
  const groups = [...dates].map((date): DatedPageGroup => ({ date, pageIndexes: [] }));
  let currentGroup = groups[0];
  pages.forEach((page, pageIndex) => {
    currentGroup = groups.find(({ date }) => date === page.date) ?? currentGroup;
    currentGroup?.pageIndexes.push(pageIndex);
  });
  return groups;
}
