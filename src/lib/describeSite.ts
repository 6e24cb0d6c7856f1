import type { Site } from '@/domain/site/site';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { countDaysBetween, toLocalDate } from '@/domain/time/localDate';

import { formatCount, formatDuration } from './formatText';

/** Days are calendar days, so that last Monday's site has rested 7 at any hour of this Monday. */
function getRest({ lastUsedAt }: Site, now: Date) {
  if (lastUsedAt === null) return null;
  const usedAt = new Date(lastUsedAt);
  return {
    durationMs: Math.max(0, now.getTime() - usedAt.getTime()),
    dayCount: Math.max(1, countDaysBetween(toLocalDate(usedAt), toLocalDate(now))),
  };
}

/** "Rested 12 days", "Used 6 h ago", "Not used yet" */
export function describeRest(site: Site, now: Date): string {
  const rest = getRest(site, now);
  if (!rest) return 'Not used yet';
  if (rest.durationMs < DAY_MS) return `Used ${formatDuration(rest.durationMs)} ago`;
  return `Rested ${formatCount(rest.dayCount, 'day')}`;
}

/** "12 d", "6 h", "–": short enough for a marker on the body map. */
export function formatShortRest(site: Site, now: Date): string {
  const rest = getRest(site, now);
  if (!rest) return '–';
  if (rest.durationMs < HOUR_MS) return '<1 h';
  if (rest.durationMs < DAY_MS) return `${Math.floor(rest.durationMs / HOUR_MS)} h`;
  return rest.dayCount > 99 ? '99+' : `${rest.dayCount} d`;
}
