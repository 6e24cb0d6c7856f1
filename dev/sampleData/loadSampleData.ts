import { runInTransaction } from '@/db/runInTransaction';
import type { ServiceContext } from '@/services/context';

import { addSampleBiometrics } from './addSampleBiometrics';
import { addSampleLabs } from './addSampleLabs';
import { addSampleProtocols } from './addSampleProtocols';
import { addSampleVials } from './addSampleVials';

/** `weekly` is a GLP-1 user on the free tier; `stack` is a paying user with a year of history. */
export type SampleProfile = 'weekly' | 'stack';

export function loadSampleData(context: ServiceContext, profile: SampleProfile): void {
  runInTransaction(context.db, () => {
    addSampleProtocols(context, profile);
    addSampleBiometrics(context, profile);
    addSampleLabs(context, profile);
    addSampleVials(context, profile);
  });
}
