import { compareText } from '../compareText';
import { isIntramuscularRoute } from '../compound/route';
import type { IsoInstant } from '../time/wallClock';

/** The sites of the body map. Left and right are the user's own. Logs store these names. */
export const BODY_SITE_NAMES = [
  'Abdomen, upper left',
  'Abdomen, upper right',
  'Abdomen, lower left',
  'Abdomen, lower right',
  'Left thigh',
  'Right thigh',
  'Left shoulder',
  'Right shoulder',
  'Left hip',
  'Right hip',
  'Left upper arm',
  'Right upper arm',
  'Left flank',
  'Right flank',
  'Left glute',
  'Right glute',
] as const;
export type BodySiteName = (typeof BODY_SITE_NAMES)[number];

export const DEFAULT_ROTATION: readonly BodySiteName[] = BODY_SITE_NAMES.slice(0, 6);

const SUBCUTANEOUS_SITE_PATTERN = /^(Abdomen, |(Left|Right) flank$)/;

export interface Site {
  name: string;
  /** Added by the user, and so not on the body map. */
  isCustom: boolean;
  isInRotation: boolean;
  /** The latest taken dose at this site, of any compound. */
  lastUsedAt: IsoInstant | null;
}

export interface SiteRotation {
  sites: Site[];
  /** The longest-rested site in rotation. One that was never used comes first. */
  suggestedSite: Site | null;
  lastUsedSite: Site | null;
}

/** An intramuscular `route` is never offered the abdomen or a flank. */
export function buildSiteRotation(sites: Site[], route: string | null): SiteRotation {
  const isOffered = ({ name, isInRotation }: Site) =>
    isInRotation && !(isIntramuscularRoute(route) && SUBCUTANEOUS_SITE_PATTERN.test(name));
  const sitesByLastUse = [...sites].sort((left, right) =>
    compareText(left.lastUsedAt ?? '', right.lastUsedAt ?? ''),
  );
  return {
    sites,
    suggestedSite: sitesByLastUse.find(isOffered) ?? null,
    lastUsedSite: sitesByLastUse.findLast((site) => site.lastUsedAt !== null) ?? null,
  };
}
