import type { LocalDate } from '@/domain/time/localDate';

import { formatDatePattern } from './formatDate';

/** "11 Jan 2027", for text that must not depend on the current year. */
export function formatFullDate(date: LocalDate): string {
  return formatDatePattern(date, 'd MMM yyyy');
}
