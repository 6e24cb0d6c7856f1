import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';

import { LapseNotice } from '@/components/billing/LapseNotice';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Page } from '@/layouts/Page.layout';
import { pluralize } from '@/lib/formatText';
import { releaseBackup, useOpenBackupMutation } from '@/store/backup.api';
import { getErrorMessage } from '@/store/errors';
import { useAppDispatch, useFormatter } from '@/store/hooks';

import { RestorePreviewPage } from './components/RestorePreviewPage';

function RestoreResultPage({ addedCount }: { addedCount: number }) {
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const addedText = `${formatNumber(addedCount)} ${pluralize(addedCount, 'entry was', 'entries were')} added.`;
  return (
    <Page title="Restore">
      <EmptyState
        icon={CircleCheck}
        title="Backup restored"
        message={addedCount > 0 ? addedText : 'No entries were missing.'}
      >
        <Button label="Done" onPress={navigation.goBack} />
      </EmptyState>
      <LapseNotice />
    </Page>
  );
}

export function RestoreScreen() {
  const dispatch = useAppDispatch();
  const [openBackup, { data: preview, isLoading, error }] = useOpenBackupMutation();
  const [addedCount, setAddedCount] = useState<number | null>(null);
  useEffect(() => () => dispatch(releaseBackup()), [dispatch]);

  if (addedCount !== null) return <RestoreResultPage addedCount={addedCount} />;
  if (preview) return <RestorePreviewPage preview={preview} onRestored={setAddedCount} />;
  return (
    <Page title="Restore">
      {error && (
        <Notice
          tone="danger"
          title="This file cannot be restored"
          message={getErrorMessage(error)}
        />
      )}
      <EmptyState
        icon={ArchiveRestore}
        title="Restore a backup"
        message="You get a preview first. Restoring adds what is missing and overwrites nothing."
      >
        <Button
          label={error ? 'Choose another file' : 'Choose a backup file'}
          isLoading={isLoading}
          onPress={openBackup}
        />
      </EmptyState>
    </Page>
  );
}
