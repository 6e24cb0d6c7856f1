import ArchiveIcon from 'lucide-react-native/icons/archive';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/list/ListRow';
import { useDialogs } from '@/components/overlays/DialogProvider';
import { useToasts } from '@/components/overlays/ToastProvider';
import { useColor } from '@/components/useColor';
import { formatRelativeDate } from '@/lib/formatDate';
import { useGetLastBackupDateQuery, useShareBackupMutation } from '@/store/backup.api';
import { toErrorDescription } from '@/store/errors';
import { useTodayDate } from '@/store/hooks';

export function BackupRow({ title }: { title: string }) {
  const today = useTodayDate();
  const spinnerColor = useColor('accent');
  const { confirm } = useDialogs();
  const { showError } = useToasts();
  const { data: lastBackupDate } = useGetLastBackupDateQuery();
  const [shareBackup, { isLoading }] = useShareBackupMutation();

  async function backUp(includesOriginals: boolean): Promise<void> {
    const { error } = await shareBackup({ includesOriginals });
    if (!error) return;
    const { code, userMessage } = toErrorDescription(error);
    if (code !== 'originalsTooLarge') return showError(error);
    const isConfirmed = await confirm({
      title: 'Leave out lab originals?',
      message: userMessage,
      confirmLabel: 'Back up without them',
    });
    if (isConfirmed) await backUp(false);
  }

  return (
    <ListRow
      icon={ArchiveIcon}
      title={title}
      description={
        lastBackupDate
          ? `Last backup: ${formatRelativeDate(lastBackupDate, today)}`
          : 'No backup yet'
      }
      trailing={
        isLoading && <ActivityIndicator aria-label="Preparing the backup" color={spinnerColor} />
      }
      isDisabled={isLoading}
      onPress={() => backUp(true)}
    />
  );
}
