import { consentSchema, type Consent } from '@/domain/advisor/consent';
import {
  areCategoriesAllowed,
  DATA_CATEGORIES,
  type DataCategory,
} from '@/domain/advisor/dataCategory';
import {
  isSameDestination,
  type Destination,
  type ProviderConfig,
} from '@/domain/advisor/providerConfig';
import { UserError } from '@/domain/UserError';

import type { ServiceContext } from '../context';
import { defineStoredValue } from '../storedValue';
import { abortActiveRequests } from './activeRequests';
import { getProviderConfig } from './providerSettings';

export const storedConsent = defineStoredValue('consent', consentSchema.nullable().default(null));

/** What a request contains, which decides the consent that it needs. */
export type RequestScope =
  /** Needs the stored consent. `categories` is empty for Test and the model list. */
  | { type: 'categories'; categories: readonly DataCategory[] }
  /** Needs only the destination that the user approved for these pages, which is never stored. */
  | { type: 'pages'; approvedDestination: Destination };

/** The consent that applies to the current provider and hostname, or null. */
export function getConsent(context: ServiceContext): Consent | null {
  const config = getProviderConfig(context);
  const consent = storedConsent.read(context);
  if (!config || !consent || consent.revokedAt) return null;
  return isSameDestination(consent, config) ? consent : null;
}

function isScopeAllowed(context: ServiceContext, config: ProviderConfig, scope: RequestScope) {
  if (scope.type === 'pages') return isSameDestination(scope.approvedDestination, config);
  const consent = getConsent(context);
  return consent !== null && areCategoriesAllowed(scope.categories, consent.categories);
}

/** The check that every request passes. Returns the configuration that the consent covers. */
export function assertConsent(context: ServiceContext, scope: RequestScope): ProviderConfig {
  const config = getProviderConfig(context);
  if (!config) {
    throw new UserError('No provider is configured', {
      code: 'providerRequired',
      userMessage: 'Choose an AI provider in Settings first.',
    });
  }
  if (!isScopeAllowed(context, config, scope)) {
    throw new UserError(`No consent covers this ${scope.type} request to ${config.hostname}`, {
      code: 'consentRequired',
      userMessage: `Nothing was sent, because you have not allowed sharing it with ${config.hostname}.`,
    });
  }
  return config;
}

/** `destination` is the one that the user was shown. Removing a category stops running requests. */
export function grantConsent(
  context: ServiceContext,
  { destination, categories }: { destination: Destination; categories: readonly DataCategory[] },
): void {
  const previousCategories = getConsent(context)?.categories ?? [];
  if (!areCategoriesAllowed(previousCategories, categories)) abortActiveRequests(context);
  storedConsent.write(context, {
    providerId: destination.providerId,
    hostname: destination.hostname,
    categories: DATA_CATEGORIES.filter((category) => categories.includes(category)),
    grantedAt: context.clock.getNow().toISOString(),
    revokedAt: null,
  });
}

/** Stops running requests and deletes no data. */
export function withdrawConsent(context: ServiceContext): void {
  abortActiveRequests(context);
  const consent = storedConsent.read(context);
  if (!consent || consent.revokedAt) return;
  storedConsent.write(context, { ...consent, revokedAt: context.clock.getNow().toISOString() });
}
