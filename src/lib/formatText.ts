import type { Slot } from '@/domain/schedule/slot';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

export const SLOT_LABELS: Record<Slot, string> = {
  morning: 'Morning',
  noon: 'Noon',
  night: 'Night',
};

export function pluralize(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** "1 dose", "3 doses" */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${count} ${pluralize(count, singular, plural)}`;
}

/** "A", "A and B", "A, B and C" */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Joins the non-empty parts of a secondary line: "50 mg · 8:04 AM". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "25 min", "6 h", "3 days". Rounds down, and never shows less than a minute. */
export function formatDuration(durationMs: number): string {
  if (durationMs < HOUR_MS) return `${Math.max(1, Math.floor(durationMs / MINUTE_MS))} min`;
  if (durationMs < 2 * DAY_MS) return `${Math.floor(durationMs / HOUR_MS)} h`;
  return formatCount(Math.floor(durationMs / DAY_MS), 'day');
}
