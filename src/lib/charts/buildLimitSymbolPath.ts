import type { Comparator } from '@/domain/labs/labReport';

/** An SVG triangle at a result such as `<10`. It points to the side where the true value lies. */
export function buildLimitSymbolPath(x: number, y: number, comparator: Comparator): string {
  const direction = comparator.startsWith('<') ? 1 : -1;
  return `M${x - 5.5},${y - 3.5 * direction}h11l-5.5,${9.5 * direction}z`;
}
