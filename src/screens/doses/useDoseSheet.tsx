import { useRef } from 'react';

import { useOpenSheet } from '@/components/overlays/SheetHost';
import { useToasts } from '@/components/overlays/ToastProvider';
import type { DoseTarget } from '@/services/doseEntry.service';
import { useLazyGetDoseEntryQuery } from '@/store/dose.api';

import { DoseEditorSheet } from './DoseEditor.sheet';

/** Opens the dose sheet for an expected dose, a log or a by-hand entry. Resolves when it closes. */
export function useDoseSheet() {
  const openSheet = useOpenSheet();
  const { showToast, showError } = useToasts();
  const [getDoseEntry] = useLazyGetDoseEntryQuery();
  const isLoadingRef = useRef(false);

  return async (target: DoseTarget): Promise<void> => {
    if (isLoadingRef.current) return;
    isLoadingRef.current = true;
    const { data: entry, error } = await getDoseEntry(target);
    isLoadingRef.current = false;
    if (error || !entry) return showError(error);

    const compoundId = target.type === 'manual' ? target.compoundId : undefined;
    const option = entry.options.find(({ compound }) => compound.id === compoundId);
    const initialOption = option ?? entry.options[0];
    if (!initialOption) {
      return showToast({ message: 'Add a compound first, then log its doses.', tone: 'warning' });
    }
    await openSheet(
      <DoseEditorSheet target={target} entry={entry} initialOption={initialOption} />,
    );
  };
}
