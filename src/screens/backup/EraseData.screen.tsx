import Trash2 from 'lucide-react-native/icons/trash-2';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListSection } from '@/components/list/ListSection';
import { Notice } from '@/components/Notice';
import { useDialogs } from '@/components/overlays/DialogProvider';
import { useToasts } from '@/components/overlays/ToastProvider';
import { Page } from '@/layouts/Page.layout';
import { useEraseAllDataMutation } from '@/store/backup.api';
import { toErrorDescription } from '@/store/errors';
import { useGetSyncStatusQuery } from '@/store/sync.api';

import { BackupRow } from './components/BackupRow';

function describeEraseError(error: unknown): string {
  const { code, userMessage } = toErrorDescription(error);
  return code === 'syncFailed'
    ? `Nothing was erased on this phone. ${userMessage}`
    : 'Erasing did not finish, so some data may remain. Please try again.';
}

export function EraseDataScreen() {
  const { choose, confirm } = useDialogs();
  const { showToast } = useToasts();
  const { data: syncStatus } = useGetSyncStatusQuery();
  const [eraseAllData, { isLoading, error }] = useEraseAllDataMutation();

  function askAboutCloudCopy(directoryName: string) {
    return choose({
      title: 'Erase the cloud copy too?',
      message: `Your data is also in the folder “${directoryName}”. Other devices keep theirs either way, and will upload it again unless you turn off sync on them.`,
      options: [
        { value: false, label: 'Keep the cloud copy', variant: 'secondary' },
        { value: true, label: 'Erase the cloud copy', variant: 'danger' },
      ],
    });
  }

  async function erase() {
    const erasesCloudCopy = syncStatus ? await askAboutCloudCopy(syncStatus.directoryName) : false;
    if (erasesCloudCopy === null) return;
    const isConfirmed = await confirm({
      title: 'Erase all data?',
      message: `Everything in Vialnote on this phone${erasesCloudCopy ? ' and in your sync folder' : ''} will be erased. This cannot be undone.`,
      confirmLabel: 'Erase everything',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await eraseAllData({ erasesCloudCopy });
    if (!result.error) showToast({ message: 'All data was erased' });
  }

  return (
    <Page
      title="Erase all data"
      footer={
        <>
          {error && <Notice tone="danger" message={describeEraseError(error)} />}
          <Button
            variant="danger"
            label="Erase this phone’s data"
            isLoading={isLoading}
            onPress={erase}
          />
        </>
      }
    >
      <EmptyState
        icon={Trash2}
        color="danger"
        title="Start over on this phone"
        message="This removes your compounds, dose history, vials, biometrics, labs and their originals, advisor conversations, API keys, reminders and settings."
      />
      <ListSection footer="Your purchase and the backups that you saved elsewhere are kept. Erasing does not cancel a subscription.">
        <BackupRow title="Save a backup first" />
      </ListSection>
    </Page>
  );
}
