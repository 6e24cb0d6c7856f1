import type { Slot } from '@/domain/schedule/slot';
import type { LocalDate } from '@/domain/time/localDate';

import { formatRelativeDate } from './formatDate';
import { joinDetails, SLOT_LABELS } from './formatText';

/** "Night dose" for today, otherwise "Night dose · Mon 4 Jan". */
export function describeDoseSlot(slot: Slot, date: LocalDate, today: LocalDate): string {
  return joinDetails(
    `${SLOT_LABELS[slot]} dose`,
    date !== today && formatRelativeDate(date, today),
  );
}
