import {
  createProviderFormSchema,
  hasApiKeyFor,
  isSameDestination,
  type ProviderConfig,
  type ProviderFormValues,
} from '@/domain/advisor/providerConfig';
import { PROVIDER_IDS, type ProviderId } from '@/domain/advisor/providers';

import type { ServiceContext } from '../context';
import { assertFeatureAllowed } from '../entitlement.service';
import { removeApiKey, writeApiKey } from './apiKeys';
import { storedConsent, withdrawConsent } from './consent.service';
import { getProviderConfig, storedProviderSettings } from './providerSettings';

/** Makes `providerId` the current provider. A new provider or hostname ends the consent. */
export async function saveProvider(
  context: ServiceContext,
  { providerId, values }: { providerId: ProviderId; values: ProviderFormValues },
): Promise<ProviderConfig> {
  assertFeatureAllowed(context, 'advisor');
  await clearKeychainAfterInstall(context);
  const savedConfig = storedProviderSettings.read(context).configs[providerId];
  const schema = createProviderFormSchema(providerId, savedConfig);
  const { address, apiKey, model } = schema.parse(values);
  const config: ProviderConfig = {
    providerId,
    hostname: new URL(address).hostname,
    baseUrl: address,
    model,
    hasApiKey: apiKey !== '' || hasApiKeyFor(savedConfig, address),
  };

  if (apiKey) await writeApiKey(context, config, apiKey);
  else if (!config.hasApiKey) await removeApiKey(context, providerId);

  const previousConfig = getProviderConfig(context);
  if (!previousConfig || !isSameDestination(previousConfig, config)) withdrawConsent(context);
  const settings = storedProviderSettings.read(context);
  storedProviderSettings.write(context, {
    ...settings,
    currentProviderId: providerId,
    configs: { ...settings.configs, [providerId]: config },
  });
  return config;
}

/** Removes the provider's key and settings, and its consent. Conversations and memory stay. */
export async function removeProvider(context: ServiceContext, providerId: ProviderId) {
  const isCurrent = getProviderConfig(context)?.providerId === providerId;
  if (isCurrent) withdrawConsent(context);
  await removeApiKey(context, providerId);
  const settings = storedProviderSettings.read(context);
  storedProviderSettings.write(context, {
    ...settings,
    currentProviderId: isCurrent ? null : settings.currentProviderId,
    configs: { ...settings.configs, [providerId]: undefined },
  });
}

/** Stops running requests, and removes every key, all provider settings and the consent. */
export async function eraseProviderAccess(context: ServiceContext): Promise<void> {
  withdrawConsent(context);
  storedConsent.remove(context);
  storedProviderSettings.remove(context);
  await clearKeychainAfterInstall(context);
}

/** iOS keeps keychain items when the app is uninstalled. Does nothing after its first run. */
export async function clearKeychainAfterInstall(context: ServiceContext): Promise<void> {
  if (storedProviderSettings.read(context).hasClearedKeychain) return;
  await Promise.all(PROVIDER_IDS.map((providerId) => removeApiKey(context, providerId)));
  const settings = storedProviderSettings.read(context);
  storedProviderSettings.write(context, { ...settings, hasClearedKeychain: true });
}
