import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Folder from 'lucide-react-native/icons/folder';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { LockedNotice } from '@/components/billing/LockedNotice';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { Notice } from '@/components/Notice';
import type { SyncStatus } from '@/domain/sync/syncStatus';
import { describeSyncProblem, formatAge } from '@/lib/describeSync';
import { useAdapters } from '@/store/hooks';

import type { SyncActions } from '../hooks/useSyncActions';
import { MergeOfferCard } from './MergeOfferCard';
import { SyncStatusCard } from './SyncStatusCard';

export function SyncDetails({ status, actions }: { status: SyncStatus; actions: SyncActions }) {
  const { problem, isPaused, devices, mergeOffers, directoryName } = status;
  const nowMs = useAdapters().clock.getNow().getTime();
  const remedy = { label: 'Choose the folder', onPress: actions.chooseDirectory };
  return (
    <>
      <SyncStatusCard status={status} />
      {isPaused && <LockedNotice feature="sync" />}
      {problem && !isPaused && (
        <Notice
          tone="warning"
          {...describeSyncProblem(problem)}
          action={problem.code === 'directoryUnavailable' ? remedy : undefined}
        />
      )}
      {mergeOffers.map((offer) => (
        <MergeOfferCard key={offer.incomingCompoundId} offer={offer} />
      ))}
      {devices.length > 0 && (
        <ListSection
          title="Devices"
          footer={
            devices.length === 1
              ? 'To add a device, turn on sync there and choose the same folder.'
              : undefined
          }
        >
          {devices.map((device) => (
            <ListRow
              key={device.deviceId}
              icon={Smartphone}
              iconColor={device.isThisDevice ? 'accent' : 'muted'}
              title={device.isThisDevice ? `${device.name} (this device)` : device.name}
              description={`Last sent ${formatAge(nowMs - Date.parse(device.lastWrittenAt))}`}
              control={
                !device.isThisDevice && (
                  <Button
                    variant="text"
                    size="small"
                    label="Remove"
                    accessibilityLabel={`Remove ${device.name}`}
                    isDisabled={actions.isBusy}
                    onPress={() => actions.removeDevice(device)}
                  />
                )
              }
            />
          ))}
        </ListSection>
      )}
      <ListSection title="Folder">
        <ListRow
          icon={Folder}
          title={directoryName}
          value="Change"
          isDisabled={actions.isBusy}
          onPress={actions.chooseDirectory}
        />
        <ListRow
          icon={CloudUpload}
          title="Upload everything again"
          description="If another device cannot read a file"
          isDisabled={actions.isBusy}
          onPress={actions.uploadEverything}
        />
      </ListSection>
    </>
  );
}
