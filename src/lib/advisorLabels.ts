import { DATA_CATEGORIES, type DataCategory } from '@/domain/advisor/dataCategory';
import type { MemoryKind } from '@/domain/advisor/memoryItem';
import { PROVIDERS, type ProviderId } from '@/domain/advisor/providers';

export const CATEGORY_LABELS: Record<DataCategory, string> = {
  messages: 'Messages',
  protocol: 'Protocol',
  doses: 'Doses',
  labs: 'Labs',
  biometrics: 'Biometrics',
  memory: 'Saved memory',
};

export const MEMORY_KIND_LABELS: Record<MemoryKind, string> = {
  goal: 'Goal',
  constraint: 'Constraint',
  decision: 'Decision',
};

/** The provider's name inside a sentence. */
export function describeProvider(providerId: ProviderId): string {
  return providerId === 'custom' ? 'a custom server' : PROVIDERS[providerId].label;
}

/** "messages, protocol, doses" */
export function formatCategories(categories: readonly DataCategory[]): string {
  if (categories.length === DATA_CATEGORIES.length) return 'all categories';
  return categories.map((category) => CATEGORY_LABELS[category].toLowerCase()).join(', ');
}
