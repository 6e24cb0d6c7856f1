import type { Preferences } from '@/domain/preferences/preferences';
import { useUpdatePreferencesMutation } from '@/store/preferences.api';

import { useToasts } from './overlays/ToastProvider';

/** Saves preferences and shows a failure as a toast. Resolves to whether they were saved. */
export function useSavePreferences() {
  const [updatePreferences] = useUpdatePreferencesMutation();
  const { showError } = useToasts();
  return async (changes: Partial<Preferences>): Promise<boolean> => {
    const { error } = await updatePreferences(changes);
    if (error) showError(error);
    return !error;
  };
}
