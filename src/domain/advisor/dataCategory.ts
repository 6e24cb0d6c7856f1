/** The kinds of data that the user allows separately, in the order of the consent sheet. */
export const DATA_CATEGORIES = [
  'messages',
  'protocol',
  'doses',
  'labs',
  'biometrics',
  'memory',
] as const;
export type DataCategory = (typeof DATA_CATEGORIES)[number];

export function areCategoriesAllowed(
  categories: readonly DataCategory[],
  allowedCategories: readonly DataCategory[],
): boolean {
  return categories.every((category) => allowedCategories.includes(category));
}
