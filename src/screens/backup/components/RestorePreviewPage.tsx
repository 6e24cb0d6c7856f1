import { useState } from 'react';

import { Button } from '@/components/Button';
import { ListSection } from '@/components/list/ListSection';
import { SwitchRow } from '@/components/list/SwitchRow';
import { Notice } from '@/components/Notice';
import type { RestorePreview } from '@/domain/backup/backup';
import { Page } from '@/layouts/Page.layout';
import { formatCount } from '@/lib/formatText';
import { useRestoreBackupMutation } from '@/store/backup.api';
import { getErrorMessage } from '@/store/errors';

import { BackupSummary } from './BackupSummary';
import { DeletedRecordList } from './DeletedRecordList';
import { MergeChoiceCard } from './MergeChoiceCard';

interface RestorePreviewPageProps {
  preview: RestorePreview;
  onRestored: (addedCount: number) => void;
}

export function RestorePreviewPage({ preview, onRestored }: RestorePreviewPageProps) {
  const { newCounts, newFileCount, omittedFileCount, deletedRecords, mergeOffers } = preview;
  const [revivedKeys, setRevivedKeys] = useState<string[]>([]);
  const [isMergedById, setIsMergedById] = useState<Record<string, boolean>>({});
  const [includesPreferences, setIncludesPreferences] = useState(preview.isPhoneEmpty);
  const [restoreBackup, { isLoading, error }] = useRestoreBackupMutation();

  const isMerged = (compoundId: string) => isMergedById[compoundId] ?? true;
  const hasNewData = newFileCount > 0 || Object.values(newCounts).some((count) => count > 0);

  async function restore() {
    const mergedCompoundIds = mergeOffers.map((offer) => offer.incomingCompoundId).filter(isMerged);
    const { data } = await restoreBackup({ revivedKeys, mergedCompoundIds, includesPreferences });
    if (data !== undefined) onRestored(data);
  }

  return (
    <Page
      title="Restore"
      footer={
        <>
          {error && <Notice tone="danger" message={getErrorMessage(error)} />}
          <Button
            label="Restore"
            isLoading={isLoading}
            isDisabled={!hasNewData && revivedKeys.length === 0 && !includesPreferences}
            onPress={restore}
          />
        </>
      }
    >
      <BackupSummary preview={preview} />
      {!hasNewData && deletedRecords.length === 0 && (
        <Notice tone="accent" message="Everything in this backup is already on this phone." />
      )}
      {omittedFileCount > 0 && (
        <Notice
          message={`This backup was saved without ${formatCount(omittedFileCount, 'lab original')}. The results are all there.`}
        />
      )}
      {mergeOffers.map((offer) => (
        <MergeChoiceCard
          key={offer.incomingCompoundId}
          offer={offer}
          isMerged={isMerged(offer.incomingCompoundId)}
          onChange={(value) =>
            setIsMergedById({ ...isMergedById, [offer.incomingCompoundId]: value })
          }
        />
      ))}
      {deletedRecords.length > 0 && (
        <DeletedRecordList
          records={deletedRecords}
          selectedKeys={revivedKeys}
          onChange={setRevivedKeys}
        />
      )}
      <ListSection>
        <SwitchRow
          title="Use the backup’s settings"
          description="Units, theme, reminder times and AI provider"
          isOn={includesPreferences}
          onChange={setIncludesPreferences}
        />
      </ListSection>
    </Page>
  );
}
