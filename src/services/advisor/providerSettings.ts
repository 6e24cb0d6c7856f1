import { z } from 'zod/v3';

import { providerConfigSchema, type ProviderConfig } from '@/domain/advisor/providerConfig';
import { PROVIDER_IDS } from '@/domain/advisor/providers';

import type { ServiceContext } from '../context';
import { defineStoredValue } from '../storedValue';

const providerSettingsSchema = z.object({
  currentProviderId: z.enum(PROVIDER_IDS).nullable().default(null),
  /** Kept per provider, so that switching back needs no typing. */
  configs: z.record(z.enum(PROVIDER_IDS), providerConfigSchema.optional()).default({}),
  hasClearedKeychain: z.boolean().default(false),
});
export type ProviderSettings = z.infer<typeof providerSettingsSchema>;

export const storedProviderSettings = defineStoredValue(
  'providerSettings',
  providerSettingsSchema.default({}),
);

export function getProviderConfig(context: ServiceContext): ProviderConfig | null {
  const { currentProviderId, configs } = storedProviderSettings.read(context);
  return (currentProviderId && configs[currentProviderId]) ?? null;
}
