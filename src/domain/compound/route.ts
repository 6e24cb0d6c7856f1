/** Offered in the editor. A route is free text, so a spreadsheet or the user can supply another. */
export const COMMON_ROUTES = ['Subcutaneous', 'Intramuscular', 'Oral', 'Nasal', 'Topical'] as const;

const NON_INJECTION_PATTERN =
  /\b(oral|mouth|sublingual|buccal|(intra)?nasal|topical|transdermal|patch|gel|cream|spray|pill|tablet|capsule|inhaled|vaginal|rectal)/i;

/** A missing or unknown route counts as an injection. */
export function isInjectionRoute(route: string | null): boolean {
  return route === null || !NON_INJECTION_PATTERN.test(route);
}

export function isIntramuscularRoute(route: string | null): boolean {
  return /\b(intra-?muscular|im)\b/i.test(route ?? '');
}
