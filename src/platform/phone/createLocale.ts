import { getCalendars, getLocales } from 'expo-localization';

import type { Weekday } from '@/domain/time/localDate';

import type { Locale } from '../locale';

export function createLocale(): Locale {
  return {
    getSettings() {
      const [locale] = getLocales();
      const [calendar] = getCalendars();
      return {
        decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
        uses24HourClock: calendar.uses24hourClock ?? false,
        // expo-localization numbers Sunday as 1.
        firstWeekday: ((calendar.firstWeekday ?? 2) - 1) as Weekday,
        usesPounds: locale.measurementSystem === 'us',
      };
    },
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  };
}
