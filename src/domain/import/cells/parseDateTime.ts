import { DEFAULT_SLOT_TIMES } from '../../schedule/slot';
import { DAY_MS } from '../../time/durations';
import { addDays, buildLocalDate, isLocalDate, type LocalDate } from '../../time/localDate';
import { createKeywordMatcher, matchSlot } from './keywords';

// Every format is explicit, because Hermes rejects most strings that Node's Date accepts.

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface ParsedTime {
  /** Milliseconds since midnight on the wall clock. */
  timeOfDayMs: number;
  /** What followed the time, such as `Z`, `+01:00` or `Europe/Stockholm`; empty for local time. */
  zoneText: string;
}

interface ParsedDateTime {
  date: LocalDate;
  time: ParsedTime | null;
}

const MIN_DATE = '1900-01-01';
const MAX_DATE = '2100-12-31';
const SERIAL_DATE_EPOCH = '1899-12-30';

const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const YEAR_FIRST = /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)(?!\d)(.*)$/;
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)((?: .*)?)$/;
// With dashes a two-digit year could come first or last, so it is not accepted.
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|(?<!-)\d\d)(?![\d:])(.*)$/;
const DAY_MONTH_NAME =
  /^(\d\d?)(?:st|nd|rd|th|\.)?[- /]?(\p{L}{3,})\.?,?[- /]?(\d{4}|\d\d)(?![\d:])(.*)$/u;
const MONTH_NAME_DAY = /^(\p{L}{3,})\.?[- ](\d\d?)(?:st|nd|rd|th)?(?:, ?|[- ])(\d{4})(.*)$/u;
const SERIAL = /^([2-7]\d{4})(?:[.,](\d+))?$/;
const TIME =
  /^(\d\d?)(?:[:.h](\d\d)(?:[:.](\d\d)(?:[.,](\d+))?)?)? ?(?:([ap])\.? ?m\.?(?![a-z]))? ?(?:(?:uhr|hrs?|h)\b ?)?(.*)$/i;
// A time has no date, but a date format makes Excel print it on day 0 and Sheets on 30 December 1899.
const ZERO_DATE_PREFIX = /^(?:[\d/.-]+(?:1899|1900)|(?:1899|1900)[\d/.-]+) /;

const matchMonth = createKeywordMatcher({
  '1': 'jan, january, januar, janv, janvier, ene, enero',
  '2': 'feb, february, februar, févr, février, febrero',
  '3': 'mar, march, mär, mrz, märz, mars, marzo',
  '4': 'apr, april, avr, avril, abr, abril',
  '5': 'may, mai, mayo',
  '6': 'jun, june, juni, juin, junio',
  '7': 'jul, july, juli, juil, juillet, julio',
  '8': 'aug, august, août, ago, agosto',
  '9': 'sep, sept, september, septembre, septiembre',
  '10': 'oct, october, okt, oktober, octobre, octubre',
  '11': 'nov, november, novembre, noviembre',
  '12': 'dec, december, dez, dezember, décembre, dic, diciembre',
});

function normalizeText(text: string): string {
  const plainText = /[^ -~]| {2}/.test(text)
    ? text
        .normalize('NFKC')
        .replace(/[‐-―−]/g, '-')
        .replace(/\s+/g, ' ')
    : text;
  return plainText.replace(WEEKDAY_PREFIX, '');
}

/** A spreadsheet stores a time as a fraction of a day, which is exact only to the second. */
function parseDayFraction(digits: string): ParsedTime {
  const secondCount = Math.round((Number(`0.${digits}`) * DAY_MS) / 1000);
  return { timeOfDayMs: Math.min(secondCount * 1000, DAY_MS - 1000), zoneText: '' };
}

function parseTime(text: string): ParsedTime | null {
  const fractionDigits = /^0[.,](\d{3,}|5|[27]5)$/.exec(text)?.[1];
  if (fractionDigits) return parseDayFraction(fractionDigits);

  const [, hourText, minuteText, secondText = '0', fraction = '0', meridiem, zoneText = ''] =
    TIME.exec(normalizeText(text)) ?? [];
  if (!minuteText && !meridiem) return null;
  const [hour, minute, second] = [Number(hourText), Number(minuteText ?? 0), Number(secondText)];
  if (hour > (meridiem ? 12 : 23) || minute > 59 || second > 59) return null;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : hour;
  const millisecond = Number(fraction.padEnd(3, '0').slice(0, 3));
  return { timeOfDayMs: ((hourOfDay * 60 + minute) * 60 + second) * 1000 + millisecond, zoneText };
}

/** Reads a cell that holds only a time, which can also be `0800` or a word such as `Morning`. */
export function parseTimeCell(text: string): ParsedTime | null {
  const time = parseTime(text.replace(ZERO_DATE_PREFIX, '').replace(/^(\d\d)(\d\d)$/, '$1:$2'));
  if (time) return time;
  const slot = matchSlot(text);
  return slot ? parseTime(DEFAULT_SLOT_TIMES[slot]) : null;
}

/** The order that `text` proves, or that its points imply; null when it does neither. */
export function findDateOrderHint(text: string): DateOrder | 'dotted' | null {
  const [, first, separator, second] = YEAR_LAST.exec(normalizeText(text)) ?? [];
  if (Number(first) > 12 && Number(second) <= 12) return 'dayFirst';
  if (Number(second) > 12 && Number(first) <= 12) return 'monthFirst';
  return separator === '.' ? 'dotted' : null;
}

type DateParts = [year?: string, month?: string, day?: string, remainder?: string];

function splitDate(text: string, getDateOrder: () => DateOrder): DateParts {
  let match = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (match) return [match[1], match[2], match[3], match[4]];
  match = YEAR_LAST.exec(text);
  if (match) {
    const [, first, , second, year, remainder] = match;
    const isDayFirst = Number(first) === Number(second) || getDateOrder() === 'dayFirst';
    return isDayFirst ? [year, second, first, remainder] : [year, first, second, remainder];
  }
  match = DAY_MONTH_NAME.exec(text);
  if (match) return [match[3], matchMonth(match[2] ?? ''), match[1], match[4]];
  match = MONTH_NAME_DAY.exec(text);
  return match ? [match[3], matchMonth(match[1] ?? ''), match[2], match[4]] : [];
}

function expandYear(yearText: string): number {
  const year = Number(yearText);
  if (yearText.length > 2) return year;
  return year + (year < 70 ? 2000 : 1900);
}

/** Returns null for invalid text. `getDateOrder` is called only when the order matters. */
export function parseDateTime(text: string, getDateOrder: () => DateOrder): ParsedDateTime | null {
  const normalizedText = normalizeText(text);
  const [, serialDay, fractionDigits] = SERIAL.exec(normalizedText) ?? [];
  if (serialDay) {
    const time = Number(fractionDigits) > 0 ? parseDayFraction(fractionDigits ?? '') : null;
    return { date: addDays(SERIAL_DATE_EPOCH, Number(serialDay)), time };
  }

  const [year = '', month, day, remainder = ''] = splitDate(normalizedText, getDateOrder);
  const date = buildLocalDate(expandYear(year), Number(month), Number(day));
  if (!isLocalDate(date) || date < MIN_DATE || date > MAX_DATE) return null;
  const timeText = remainder.replace(/^(?:T|\.?,? ?(?:at |- )?)/i, '');
  if (timeText === '') return { date, time: null };
  const time = parseTime(timeText);
  return time && { date, time };
}
