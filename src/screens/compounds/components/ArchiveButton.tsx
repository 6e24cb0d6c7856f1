import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { useDialogs } from '@/components/overlays/DialogProvider';
import { useToasts } from '@/components/overlays/ToastProvider';
import type { Compound } from '@/domain/compound/compound';
import { useArchiveCompoundMutation } from '@/store/compound.api';

export function ArchiveButton({ compound }: { compound: Compound }) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const { showToast, showError } = useToasts();
  const [archiveCompound] = useArchiveCompoundMutation();

  async function confirmArchive() {
    const isConfirmed = await confirm({
      title: `Delete ${compound.name}?`,
      message:
        'It moves to Archived and its reminders stop. Its logs stay in History, and you can restore it later.',
      confirmLabel: 'Delete and keep logs',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await archiveCompound(compound.id);
    if (error) return showError(error);
    showToast({ message: `${compound.name} moved to Archived` });
    navigation.goBack();
  }

  return <Button label="Delete compound" variant="dangerText" onPress={confirmArchive} />;
}
