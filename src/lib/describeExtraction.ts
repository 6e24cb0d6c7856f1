import type { LocalDate } from '@/domain/time/localDate';

import { formatShortDate } from './formatDate';
import { formatList, pluralize } from './formatText';

export function describeDuplicateReport(
  { date, repeatedRowCount }: { date: LocalDate; repeatedRowCount: number },
  today: LocalDate,
): string {
  return `Your saved report of ${formatShortDate(date, today)} has ${repeatedRowCount} of these results.`;
}

/** "page 2", "pages 1 and 3" */
export function formatPageNumbers(pageIndexes: readonly number[]): string {
  const pageNumbers = formatList(pageIndexes.map((index) => String(index + 1)));
  return `${pluralize(pageIndexes.length, 'page')} ${pageNumbers}`;
}
