import type { Comparator, LabFlag } from './labReport';
import type { ReferenceRange } from './parseReferenceRange';

/** `side` is -1 for a value infinitesimally below `value`, 1 for one above it, 0 for itself. */
function classifyValue(value: number, side: number, range: ReferenceRange): LabFlag {
  const { low, high, isExclusive } = range;
  const compareToBound = (bound: number) => Math.sign(value - bound) || side;
  if (low !== null && compareToBound(low) < (isExclusive ? 1 : 0)) return 'low';
  if (high !== null && compareToBound(high) > (isExclusive ? -1 : 0)) return 'high';
  return 'normal';
}

/** A value with a comparator gets a flag only if its smallest and largest possible values agree. */
export function computeLabFlag(
  { value, comparator }: { value: number; comparator: Comparator | null },
  range: ReferenceRange,
): LabFlag {
  if (comparator === null) return classifyValue(value, 0, range);

  const isUpperBound = comparator.startsWith('<');
  const direction = isUpperBound ? -1 : 1;
  // `<5` means 0 to 5, unless the value or the range shows that the marker can be negative.
  const minimum = value > 0 && (range.low ?? 0) >= 0 ? 0 : -Infinity;
  const boundFlag = classifyValue(value, comparator.endsWith('=') ? 0 : direction, range);
  const extremeFlag = classifyValue(isUpperBound ? minimum : Infinity, 0, range);
  return boundFlag === extremeFlag ? boundFlag : 'unknown';
}
