import { MINUTE_MS } from './durations';
import type { IsoInstant, WallClockTime } from './wallClock';

/** The wall-clock time of `instant` where it was recorded, whatever the device's zone is now. */
export function toRecordedTime(instant: IsoInstant, utcOffsetMinutes: number): WallClockTime {
  return new Date(Date.parse(instant) + utcOffsetMinutes * MINUTE_MS).toISOString().slice(11, 16);
}
