import type { Compound } from '@/domain/compound/compound';
import type { ServiceContext } from '@/services/context';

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
export function addSampleVials(context: ServiceContext, compounds: readonly Compound[]): void {
  for (const compound of compounds) {
    const options = VIALS_BY_COMPOUND_NAME[compound.name];
    if (options) insertVialHistory(context, compound, options);
  }
}
