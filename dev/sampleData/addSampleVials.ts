import { selectCompounds } from '@/db/queries/compound.queries';
import type { ServiceContext } from '@/services/context';
import { isFeatureAllowed } from '@/services/entitlement.service';

import type { SampleProfile } from './addSampleProtocols';
import { insertVialHistory, type VialHistoryOptions } from './insertVialHistory';

const VIALS_BY_COMPOUND_NAME: Record<string, VialHistoryOptions> = {
  Semaglutide: {
    dosesPerVial: 4,
    usedDoseCount: 3,
    pastVialCount: 2,
    unopenedVialCount: 0,
    daysUntilExpiry: 35,
  },
  Testosterone: { dosesPerVial: 20, usedDoseCount: 6, pastVialCount: 2, unopenedVialCount: 1 },
  'Vitamin B12': {
    dosesPerVial: 10,
    usedDoseCount: 1,
    pastVialCount: 1,
    unopenedVialCount: 0,
    daysUntilExpiry: 24,
  },
};

/** Stocks the compounds of `addSampleProtocols`: one is low, one ample, and one expires soon. */
export function addSampleVials(context: ServiceContext, profile: SampleProfile): void {
  // The weekly user starts on the free tier, which has no inventory.
  if (profile === 'weekly' && !isFeatureAllowed(context, 'inventory')) return;
  for (const compound of selectCompounds(context.db)) {
    const options = VIALS_BY_COMPOUND_NAME[compound.name];
    if (options) insertVialHistory(context, compound, options);
  }
}
