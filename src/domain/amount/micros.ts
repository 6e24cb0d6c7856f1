const MICROS_PER_UNIT = 1_000_000;

/** Largest accepted amount, in units. Its micros stay below `Number.MAX_SAFE_INTEGER`. */
export const MAX_AMOUNT = 1_000_000_000;

/** Returns null when `value` is out of range or has more than six decimal places. */
export function toMicros(value: number): number | null {
  if (!(value >= 0 && value <= MAX_AMOUNT)) return null;
  const micros = Math.round(value * MICROS_PER_UNIT);
  return fromMicros(micros) === value ? micros : null;
}

export function fromMicros(micros: number): number {
  return micros / MICROS_PER_UNIT;
}
