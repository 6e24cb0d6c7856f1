/** Sets the device's time zone until the current test ends. */
declare function setTimeZone(timeZone: string): void;
