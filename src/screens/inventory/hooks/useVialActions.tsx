import { useNavigation } from '@react-navigation/native';

import { useFeatureAccess } from '@/components/billing/useFeatureAccess';
import { useDialogs } from '@/components/overlays/DialogProvider';
import { useOpenSheet } from '@/components/overlays/SheetHost';
import { useToasts } from '@/components/overlays/ToastProvider';
import type { Compound } from '@/domain/compound/compound';
import { isExpired, type Vial } from '@/domain/stock/vial';
import { describeExpiry } from '@/lib/describeStock';
import { useFormatter, useTodayDate } from '@/store/hooks';
import {
  useActivateVialMutation,
  useDeleteVialMutation,
  useDiscardVialMutation,
} from '@/store/inventory.api';

import { VialCorrectionSheet } from '../VialCorrection.sheet';

export function useVialActions(vial: Vial, compound: Compound) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { confirm } = useDialogs();
  const { showToast, showError } = useToasts();
  const { requireAccess } = useFeatureAccess();
  const { formatAmount } = useFormatter();
  const today = useTodayDate();
  const [activateVial] = useActivateVialMutation();
  const [discardVial] = useDiscardVialMutation();
  const [deleteVial] = useDeleteVialMutation();

  const reportResult = ({ error }: { error?: unknown }, message: string) =>
    error ? showError(error) : showToast({ message });

  return {
    correct() {
      if (!requireAccess('inventory')) return;
      void openSheet(<VialCorrectionSheet vial={vial} compound={compound} />);
    },

    async activate() {
      if (!requireAccess('inventory')) return;
      const isConfirmed =
        !isExpired(vial, today) ||
        (await confirm({
          title: 'This vial has expired',
          message: `${describeExpiry(vial, today)}. Draw your next doses from it anyway?`,
          confirmLabel: 'Use expired vial',
          isDestructive: true,
        }));
      if (isConfirmed) reportResult(await activateVial(vial.id), 'Doses now come from this vial');
    },

    async discard() {
      if (!requireAccess('inventory')) return;
      const isConfirmed = await confirm({
        title: 'Discard this vial?',
        message: `The ${formatAmount(vial.remainingMicros, compound.unit)} left in it comes off your stock. Your dose logs stay as they are.`,
        confirmLabel: 'Discard',
        isDestructive: true,
      });
      if (isConfirmed) reportResult(await discardVial(vial.id), 'Vial discarded');
    },

    async remove() {
      const isConfirmed = await confirm({
        title: 'Delete this vial?',
        message: 'It is removed as if you had never added it.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      // Leaving first keeps the screen from reporting that its vial no longer exists.
      navigation.goBack();
      reportResult(await deleteVial(vial.id), 'Vial deleted');
    },
  };
}
