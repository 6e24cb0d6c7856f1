import { z } from 'zod/v3';

import { DATA_CATEGORIES } from './dataCategory';
import { destinationSchema } from './providerConfig';

export const consentSchema = destinationSchema.extend({
  categories: z.array(z.enum(DATA_CATEGORIES)),
  grantedAt: z.string(),
  revokedAt: z.string().nullable(),
});
export type Consent = z.infer<typeof consentSchema>;
