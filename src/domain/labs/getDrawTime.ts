import { toRecordedTime } from '../time/toRecordedTime';
import type { WallClockTime } from '../time/wallClock';
import type { LabReport } from './labReport';

/** The wall-clock time where the sample was drawn, or null when it is unknown. */
export function getDrawTime({ collectedAt, utcOffsetMinutes }: LabReport): WallClockTime | null {
  return collectedAt === null ? null : toRecordedTime(collectedAt, utcOffsetMinutes ?? 0);
}
