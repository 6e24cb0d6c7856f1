import { z } from 'zod/v3';

import { getOrigin } from '@/domain/advisor/baseUrl';
import { parseJson } from '@/domain/advisor/parseJson';
import type { ProviderConfig } from '@/domain/advisor/providerConfig';
import type { ProviderId } from '@/domain/advisor/providers';

import type { ServiceContext } from '../context';

type KeyOwner = Pick<ProviderConfig, 'providerId' | 'baseUrl'>;

const keychainItemSchema = z.object({ origin: z.string(), apiKey: z.string() });

/** The keychain cannot be listed, so names are fixed and each item records its origin. */
function getItemName(providerId: ProviderId): string {
  return `apiKey.${providerId}`;
}

/** Returns null unless the key was entered for the origin of `baseUrl`. */
export async function readApiKey(
  { secureStorage }: ServiceContext,
  { providerId, baseUrl }: KeyOwner,
): Promise<string | null> {
  const json = await secureStorage.getItem(getItemName(providerId));
  const item = keychainItemSchema.safeParse(parseJson(json ?? '')).data;
  return item?.origin === getOrigin(baseUrl) ? item.apiKey : null;
}

export function writeApiKey(
  { secureStorage }: ServiceContext,
  { providerId, baseUrl }: KeyOwner,
  apiKey: string,
): Promise<void> {
  const json = JSON.stringify({ origin: getOrigin(baseUrl), apiKey });
  return secureStorage.setItem(getItemName(providerId), json);
}

export function removeApiKey(
  { secureStorage }: ServiceContext,
  providerId: ProviderId,
): Promise<void> {
  return secureStorage.removeItem(getItemName(providerId));
}
