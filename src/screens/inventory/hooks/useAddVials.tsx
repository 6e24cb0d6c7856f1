import { useFeatureAccess } from '@/components/billing/useFeatureAccess';
import { useOpenSheet } from '@/components/overlays/SheetHost';
import type { Compound } from '@/domain/compound/compound';
import type { Vial } from '@/domain/stock/vial';

import { VialEditorSheet } from '../VialEditor.sheet';

/** Opens the form for new vials, filled in from `templateVial`, or the paywall. */
export function useAddVials() {
  const openSheet = useOpenSheet();
  const { requireAccess } = useFeatureAccess();
  return (compound: Compound, templateVial?: Vial) => {
    if (!requireAccess('inventory')) return;
    void openSheet(<VialEditorSheet compound={compound} templateVial={templateVial} />);
  };
}
