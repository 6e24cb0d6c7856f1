import type { DecimalSeparator } from '../amount/parseDecimal';
import type { Weekday } from '../time/localDate';

export interface LocaleSettings {
  decimalSeparator: DecimalSeparator;
  uses24HourClock: boolean;
  firstWeekday: Weekday;
  usesPounds: boolean;
}
