import type { BodySiteName } from '@/domain/site/site';

import type { BodyView } from './BodyFigure';

export const SITE_TARGET_SIZE = 44;

interface SitePosition {
  view: BodyView;
  /** Points from the midline. The front is drawn as in a mirror, so the user's left is negative. */
  x: number;
  y: number;
}

/** Centres are at least `SITE_TARGET_SIZE` apart on one axis, so that no two targets overlap. */
export const SITE_POSITIONS: Record<BodySiteName, SitePosition> = {
  'Left shoulder': { view: 'front', x: -62, y: 54 },
  'Right shoulder': { view: 'front', x: 62, y: 54 },
  'Abdomen, upper left': { view: 'front', x: -24, y: 123 },
  'Abdomen, upper right': { view: 'front', x: 24, y: 123 },
  'Abdomen, lower left': { view: 'front', x: -24, y: 167 },
  'Abdomen, lower right': { view: 'front', x: 24, y: 167 },
  'Left hip': { view: 'front', x: -48, y: 211 },
  'Right hip': { view: 'front', x: 48, y: 211 },
  'Left thigh': { view: 'front', x: -33, y: 258 },
  'Right thigh': { view: 'front', x: 33, y: 258 },
  'Left upper arm': { view: 'back', x: -74, y: 94 },
  'Right upper arm': { view: 'back', x: 74, y: 94 },
  'Left flank': { view: 'back', x: -30, y: 152 },
  'Right flank': { view: 'back', x: 30, y: 152 },
  'Left glute': { view: 'back', x: -33, y: 204 },
  'Right glute': { view: 'back', x: 33, y: 204 },
};

const POSITIONS_BY_NAME = new Map(Object.entries(SITE_POSITIONS));

/** Undefined for a site that the user added. */
export function getSitePosition(name: string | null | undefined): SitePosition | undefined {
  return POSITIONS_BY_NAME.get(name ?? '');
}
