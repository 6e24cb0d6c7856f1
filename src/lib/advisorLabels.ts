import type { DataCategory } from '@/domain/advisor/dataCategory';
import type { MemoryKind } from '@/domain/advisor/memoryItem';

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

/** "messages, protocol, doses" */
export function formatCategories(categories: readonly DataCategory[]): string {
  return categories.map((category) => CATEGORY_LABELS[category].toLowerCase()).join(', ');
}
