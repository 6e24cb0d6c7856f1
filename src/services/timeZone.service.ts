import type { ServiceContext } from './context';

/** Hermes caches the zone's offset, so after a change `Date` is unreliable until a reload. */
export function hasTimeZoneChanged({ locale, launchTimeZone }: ServiceContext): boolean {
  return locale.getTimeZone() !== launchTimeZone;
}
