import type { LocaleSettings } from '@/domain/preferences/localeSettings';

export interface Locale {
  getSettings(): LocaleSettings;
  /** The IANA name of the operating system's current time zone. */
  getTimeZone(): string;
}
