import { z } from 'zod/v3';

import { getOrigin, parseBaseUrl } from './baseUrl';
import { PROVIDER_IDS, PROVIDERS, type ProviderId } from './providers';

const MAX_MODEL_NAME_LENGTH = 200;
const MAX_API_KEY_LENGTH = 1_000;

export const destinationSchema = z.object({
  providerId: z.enum(PROVIDER_IDS),
  hostname: z.string(),
});
/** What a consent names. */
export type Destination = z.infer<typeof destinationSchema>;

export const providerConfigSchema = destinationSchema.extend({
  baseUrl: z.string(),
  /** Empty until the user has chosen one; listing models needs none. */
  model: z.string(),
  hasApiKey: z.boolean(),
});
export type ProviderConfig = z.infer<typeof providerConfigSchema>;

export function isSameDestination(left: Destination, right: Destination): boolean {
  return left.providerId === right.providerId && left.hostname === right.hostname;
}

/** False without a model, and for a hosted provider that was restored without its key. */
export function isProviderReady({ providerId, model, hasApiKey }: ProviderConfig): boolean {
  return model !== '' && (hasApiKey || PROVIDERS[providerId].kind !== 'hosted');
}

const BASE_URL_MESSAGES = {
  invalid: 'Enter the address of your server.',
  insecure: 'Use https:// for this address. Plain http:// works only on your own network.',
  hasExtraParts: 'Leave out any user name, password or “?” part. A key has its own field.',
};

/** True when a key is stored for the origin of `address`. A key never moves to another origin. */
export function hasApiKeyFor(savedConfig: ProviderConfig | undefined, address: string): boolean {
  if (!savedConfig?.hasApiKey) return false;
  const result = parseBaseUrl(address);
  return result.status === 'valid' && getOrigin(result.baseUrl) === getOrigin(savedConfig.baseUrl);
}

export interface ProviderFormValues {
  /** Ignored for a hosted provider. */
  address: string;
  /** Empty keeps the stored key. */
  apiKey: string;
  model: string;
}

export function createProviderFormSchema(providerId: ProviderId, savedConfig?: ProviderConfig) {
  const provider = PROVIDERS[providerId];
  const isKeyRequired = provider.kind === 'hosted' && !savedConfig?.hasApiKey;
  return z.object({
    address: z.string().transform((text, context) => {
      const result = parseBaseUrl(provider.kind === 'hosted' ? provider.baseUrl : text);
      if (result.status === 'valid') return result.baseUrl;
      context.addIssue({ code: z.ZodIssueCode.custom, message: BASE_URL_MESSAGES[result.status] });
      return z.NEVER;
    }),
    apiKey: z
      .string()
      .transform((text) => text.trim().replace(/^Bearer\s+/i, ''))
      .refine((key) => key !== '' || !isKeyRequired, `Paste your ${provider.label} key.`)
      .refine(
        (key) => /^[!-~]*$/.test(key) && key.length <= MAX_API_KEY_LENGTH,
        'That does not look like a key. Copy it again, without spaces.',
      ),
    model: z.string().trim().max(MAX_MODEL_NAME_LENGTH, 'That model name is too long.'),
  });
}
