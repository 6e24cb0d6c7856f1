import { z } from 'zod/v3';

import { parseBaseUrl } from '@/domain/advisor/baseUrl';
import { providerConfigSchema } from '@/domain/advisor/providerConfig';
import { PROVIDERS } from '@/domain/advisor/providers';

import { getProviderConfig, storedProviderSettings } from '../advisor/providerSettings';
import type { ServiceContext } from '../context';

export const backupProviderSchema = providerConfigSchema
  .pick({ providerId: true, model: true })
  .extend({ baseUrl: z.string().refine((text) => parseBaseUrl(text).status === 'valid') });
type BackupProvider = z.infer<typeof backupProviderSchema>;

export function getBackupProvider(context: ServiceContext): BackupProvider | null {
  const config = getProviderConfig(context);
  return config
    ? { providerId: config.providerId, baseUrl: config.baseUrl, model: config.model }
    : null;
}

/** Only on a phone without a provider. The user still enters the key and gives consent. */
export function restoreProvider(context: ServiceContext, backupProvider: BackupProvider): void {
  const { providerId, model } = backupProvider;
  const settings = storedProviderSettings.read(context);
  if (settings.currentProviderId !== null || settings.configs[providerId]) return;

  // A file must not be able to give a hosted provider's name to another address.
  const provider = PROVIDERS[providerId];
  const baseUrl = provider.kind === 'hosted' ? provider.baseUrl : backupProvider.baseUrl;
  const config = {
    providerId,
    baseUrl,
    hostname: new URL(baseUrl).hostname,
    model,
    hasApiKey: false,
  };
  storedProviderSettings.write(context, {
    ...settings,
    currentProviderId: providerId,
    configs: { ...settings.configs, [providerId]: config },
  });
}
