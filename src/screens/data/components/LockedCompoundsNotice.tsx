import Lock from 'lucide-react-native/icons/lock';

import { useFeatureAccess } from '@/components/billing/useFeatureAccess';
import { Notice } from '@/components/Notice';
import type { Compound } from '@/domain/compound/compound';
import { useListCompoundsQuery } from '@/store/compound.api';

/** Says in advance that the free tier will lock some of `newCompounds`. */
export function LockedCompoundsNotice({ newCompounds }: { newCompounds: readonly Compound[] }) {
  const { isAllowed } = useFeatureAccess();
  const { data: storedCompounds = [] } = useListCompoundsQuery();
  const countActive = (compounds: readonly Compound[]) =>
    compounds.filter(({ isArchived }) => !isArchived).length;
  const newCount = countActive(newCompounds);
  const activeCompoundCount = countActive(storedCompounds) + newCount - 1;
  if (newCount === 0 || isAllowed({ action: 'activateCompound', activeCompoundCount })) return null;
  return (
    <Notice
      icon={Lock}
      message="The free plan covers one compound. The others are imported with all their history and stay readable, but are locked for logging and reminders."
    />
  );
}
