import type { LocalDate } from './localDate';

/** A wall-clock time as 24-hour `HH:mm`. */
export type WallClockTime = string;

/** A UTC instant as produced by `Date.toISOString`. Instants compare correctly as strings. */
export type IsoInstant = string;

export function isWallClockTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

/**
 * Applies the device's time zone. A time inside a daylight-saving gap moves forward by the gap,
 * and a repeated time resolves to its first occurrence.
 */
export function toInstant(date: LocalDate, time: WallClockTime): Date {
  return new Date(`${date}T${time}:00`);
}

export function toWallClockTime(instant: Date): WallClockTime {
  const hours = String(instant.getHours()).padStart(2, '0');
  const minutes = String(instant.getMinutes()).padStart(2, '0');
  return `${hours}:${minutes}`;
}

/** Minutes east of UTC that the device's time zone has at `instant`. */
export function getUtcOffsetMinutes(instant: Date): number {
  // Subtracting from 0 avoids -0 in UTC.
  return 0 - instant.getTimezoneOffset();
}
