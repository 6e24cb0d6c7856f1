/** Orders by code unit, which suits dates, instants and ids, and is the same on every device. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
