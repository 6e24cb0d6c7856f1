import type { LocalDate } from '@/domain/time/localDate';

import { formatShortDate } from './formatDate';
import { formatList, pluralize } from './formatText';

export function describeDuplicateReport(
  { date, repeatedRowCount }: { date: LocalDate; repeatedRowCount: number },
  today: LocalDate,
): string {
  return `Your saved report of ${formatShortDate(date, today)} has ${repeatedRowCount} of these results.`;
}

export function describeEmptyPages(pageIndexes: readonly number[]): string {
  const pageNumbers = formatList(pageIndexes.map((index) => String(index + 1)));
  return `No results were found on ${pluralize(pageIndexes.length, 'page')} ${pageNumbers}.`;
}
