import type { ParsedLabRow } from '@/domain/labs/labReport';

const BAND_START = 0.22;
const BAND_END = 0.78;

/** Fractions of the bar's width, or null for a text result or one without a range. */
export function buildRangeBar({
  value,
  refLow,
  refHigh,
}: Pick<ParsedLabRow, 'value' | 'refLow' | 'refHigh'>) {
  const bound = refLow ?? refHigh;
  if (value === null || bound === null) return null;
  // An open side is scaled by the magnitude of the other bound, so `<200` starts at 0.
  const openSpan = Math.abs(bound) || 1;
  const low = refLow ?? bound - openSpan;
  const high = refHigh ?? bound + openSpan;
  const bandStart = refLow === null ? 0 : BAND_START;
  const position = bandStart + ((value - low) / (high - low || 1)) * (BAND_END - bandStart);
  return {
    bandStart,
    bandEnd: refHigh === null ? 1 : BAND_END,
    position: Math.min(1, Math.max(0, position)),
  };
}
