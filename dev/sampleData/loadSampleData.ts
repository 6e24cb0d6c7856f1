import { runInTransaction } from '@/db/runInTransaction';
import type { ServiceContext } from '@/services/context';

import { addSampleBiometrics } from './addSampleBiometrics';
import { addSampleLabs } from './addSampleLabs';
import { addSampleProtocols, type SampleProfile } from './addSampleProtocols';
import { addSampleVials } from './addSampleVials';

export type { SampleProfile };

export function loadSampleData(context: ServiceContext, profile: SampleProfile): void {
  runInTransaction(context.db, () => {
    addSampleProtocols(context, profile);
    addSampleBiometrics(context, profile);
    addSampleLabs(context, profile);
    addSampleVials(context, profile);
  });
}
