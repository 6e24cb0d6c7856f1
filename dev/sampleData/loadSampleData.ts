import { runInTransaction } from '@/db/runInTransaction';
import type { ServiceContext } from '@/services/context';

import { addSampleBiometrics } from './addSampleBiometrics';
import { addSampleProtocols } from './addSampleProtocols';

/** `weekly` is a GLP-1 user on the free tier; `stack` is a paying user with a year of history. */
export type SampleProfile = 'weekly' | 'stack';

const SAMPLE_WRITERS: ((context: ServiceContext, profile: SampleProfile) => unknown)[] = [
  addSampleProtocols,
];

export function loadSampleData(context: ServiceContext, profile: SampleProfile): void {
  runInTransaction(context.db, () => {
    for (const addSampleRecords of SAMPLE_WRITERS) addSampleRecords(context, profile);
  });
}
