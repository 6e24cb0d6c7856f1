import type { Site } from '@/domain/site/site';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';

import { formatCount, formatDuration } from './formatText';

function getRestMs({ lastUsedAt }: Site, now: Date): number | null {
  return lastUsedAt === null ? null : Math.max(0, now.getTime() - Date.parse(lastUsedAt));
}

/** "Rested 12 days", "Used 6 h ago", "Not used yet" */
export function describeRest(site: Site, now: Date): string {
  const restMs = getRestMs(site, now);
  if (restMs === null) return 'Not used yet';
  if (restMs < DAY_MS) return `Used ${formatDuration(restMs)} ago`;
  return `Rested ${formatCount(Math.floor(restMs / DAY_MS), 'day')}`;
}

/** "12 d", "6 h", "–": short enough for a marker on the body map. */
export function formatShortRest(site: Site, now: Date): string {
  const restMs = getRestMs(site, now);
  if (restMs === null) return '–';
  if (restMs < HOUR_MS) return '<1 h';
  if (restMs < DAY_MS) return `${Math.floor(restMs / HOUR_MS)} h`;
  const dayCount = Math.floor(restMs / DAY_MS);
  return dayCount > 99 ? '99+' : `${dayCount} d`;
}
