import type { LocaleSettings } from '@/domain/preferences/localeSettings';
import type { Locale } from '@/platform/locale';

export class FakeLocale implements Locale {
  settings: LocaleSettings = {
    decimalSeparator: '.',
    uses24HourClock: false,
    firstWeekday: 1,
    usesPounds: false,
  };

  getSettings() {
    return this.settings;
  }

  getTimeZone() {
    return Intl.DateTimeFormat().resolvedOptions().timeZone;
  }
}
