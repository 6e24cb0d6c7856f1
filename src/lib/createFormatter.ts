import { fromMicros } from '@/domain/amount/micros';
import type { DoseUnit } from '@/domain/compound/compound';
import type { LocaleSettings } from '@/domain/preferences/localeSettings';
import type { WallClockTime } from '@/domain/time/wallClock';
import { toWallClockTime } from '@/domain/time/wallClock';

export type Formatter = ReturnType<typeof createFormatter>;

/** Formats the values whose text depends on the phone's number and clock settings. */
export function createFormatter({ decimalSeparator, uses24HourClock }: LocaleSettings) {
  // A point is never used for grouping: "1.000 mg" is too easily read as 1 mg.
  const groupSeparator = decimalSeparator === '.' ? ',' : '\u202f';

  /** Ungrouped, for a field being edited. Has a leading zero and no trailing zeros. */
  function formatNumberInput(value: number, maxDecimalPlaces = 6): string {
    return String(Number(value.toFixed(maxDecimalPlaces))).replace('.', decimalSeparator);
  }

  function formatNumber(value: number, maxDecimalPlaces = 6): string {
    return formatNumberInput(value, maxDecimalPlaces)
      .replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, groupSeparator))
      .replace('-', '−');
  }

  function formatTime(time: WallClockTime): string {
    if (uses24HourClock) return time;
    const hours = Number(time.slice(0, 2));
    return `${hours % 12 || 12}${time.slice(2)} ${hours < 12 ? 'AM' : 'PM'}`;
  }

  return {
    formatNumber,
    formatNumberInput,
    formatTime,
    formatAmount: (micros: number, unit: DoseUnit) => `${formatNumber(fromMicros(micros))} ${unit}`,
    formatAmountInput: (micros: number) => formatNumberInput(fromMicros(micros)),
    /** The time of `instant` in the device's time zone. */
    formatTimeOfInstant: (instant: Date) => formatTime(toWallClockTime(instant)),
  };
}
