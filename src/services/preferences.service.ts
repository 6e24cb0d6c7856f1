import { preferencesSchema, type Preferences } from '@/domain/preferences/preferences';

import type { ServiceContext } from './context';
import { defineStoredValue } from './storedValue';

const storedPreferences = defineStoredValue('preferences', preferencesSchema.default({}));

export function getPreferences(context: ServiceContext): Preferences {
  return storedPreferences.read(context);
}

export function updatePreferences(
  context: ServiceContext,
  changes: Partial<Preferences>,
): Preferences {
  const preferences = { ...getPreferences(context), ...changes };
  storedPreferences.write(context, preferences);
  return preferences;
}
