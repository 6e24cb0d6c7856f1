import { DAY_MS, MINUTE_MS } from '../../time/durations';
import { toDayNumber, toLocalDate, type LocalDate } from '../../time/localDate';
import { getUtcOffsetMinutes, type IsoInstant } from '../../time/wallClock';

export interface ZonedInstant {
  instant: IsoInstant;
  localDate: LocalDate;
  utcOffsetMinutes: number;
}

// CST, IST and BST are absent: each names more than one zone.
const OFFSET_HOURS_BY_ABBREVIATION = new Map(
  Object.entries({
    ...{ GMT: 0, WET: 0, WEST: 1, CET: 1, CEST: 2, EET: 2, EEST: 3, JST: 9 },
    ...{ EST: -5, EDT: -4, CDT: -5, MST: -7, MDT: -6, PST: -8, PDT: -7, HST: -10 },
    ...{ AWST: 8, ACST: 9.5, ACDT: 10.5, AEST: 10, AEDT: 11, NZST: 12, NZDT: 13 },
  }),
);
const OFFSET_PATTERN = /^(?:UTC|GMT)? ?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?(?: ?[[(].*)?$/i;
const ZONE_NAME_PATTERN = /^\[?([a-z]+(?:\/[\w+-]+)+)\]?$/i;

const zoneFormats = new Map<string, Intl.DateTimeFormat | null>();

function createZoneFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    const dateFields = { year: 'numeric', month: 'numeric', day: 'numeric' } as const;
    const timeFields = { hour: 'numeric', minute: 'numeric', hour12: false } as const;
    return new Intl.DateTimeFormat('en-US', { timeZone, ...dateFields, ...timeFields });
  } catch {
    // The constructor's RangeError is the only way to learn that `timeZone` is unknown.
    return null;
  }
}

function getZoneOffsetMinutes(format: Intl.DateTimeFormat, epochMs: number): number {
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] =
    format.format(epochMs).match(/\d+/g)?.map(Number) ?? [];
  return (
    Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS - Math.floor(epochMs / MINUTE_MS)
  );
}

/** Resolves a skipped or repeated time with the earlier offset, as `toInstant` does. */
function findNamedZoneOffset(timeZone: string, wallClockMs: number): number | null {
  if (!zoneFormats.has(timeZone)) zoneFormats.set(timeZone, createZoneFormat(timeZone));
  const format = zoneFormats.get(timeZone);
  if (!format) return null;
  const earlierOffset = getZoneOffsetMinutes(format, wallClockMs - DAY_MS);
  const laterOffset = getZoneOffsetMinutes(format, wallClockMs + DAY_MS);
  const isInForce = (offset: number) =>
    getZoneOffsetMinutes(format, wallClockMs - offset * MINUTE_MS) === offset;
  return [earlierOffset, laterOffset].find(isInForce) ?? earlierOffset;
}

function findOffsetMinutes(zoneText: string, wallClockMs: number): number | null {
  const [, sign, hours, minutes = 0] = OFFSET_PATTERN.exec(zoneText) ?? [];
  if (sign) {
    const magnitude = Number(hours) * 60 + Number(minutes);
    return sign === '-' ? 0 - magnitude : magnitude;
  }
  const offsetHours = OFFSET_HOURS_BY_ABBREVIATION.get(zoneText.toUpperCase());
  if (offsetHours !== undefined) return offsetHours * 60;
  const zoneName = ZONE_NAME_PATTERN.exec(zoneText)?.[1];
  return zoneName ? findNamedZoneOffset(zoneName, wallClockMs) : null;
}

function inDeviceZone(instant: Date): ZonedInstant {
  return {
    instant: instant.toISOString(),
    localDate: toLocalDate(instant),
    utcOffsetMinutes: getUtcOffsetMinutes(instant),
  };
}

/**
 * Returns null when `zoneText` is not a known zone. `Z` and `UTC` fix the instant but say nothing
 * of where the user was, so their local date comes from the device's zone.
 */
export function resolveInstant(
  date: LocalDate,
  timeOfDayMs: number,
  zoneText: string,
): ZonedInstant | null {
  const wallClockMs = toDayNumber(date) * DAY_MS + timeOfDayMs;
  if (/^(Z|UTC)$/i.test(zoneText)) return inDeviceZone(new Date(wallClockMs));
  if (zoneText === '') {
    return inDeviceZone(new Date(new Date(wallClockMs).toISOString().slice(0, -1)));
  }
  const utcOffsetMinutes = findOffsetMinutes(zoneText, wallClockMs);
  if (utcOffsetMinutes === null) return null;
  const instant = new Date(wallClockMs - utcOffsetMinutes * MINUTE_MS).toISOString();
  return { instant, localDate: date, utcOffsetMinutes };
}
