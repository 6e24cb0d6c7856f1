import { useFeatureAccess } from '@/components/billing/useFeatureAccess';
import { useDialogs } from '@/components/overlays/DialogProvider';
import { useToasts } from '@/components/overlays/ToastProvider';
import type { SyncDevice } from '@/domain/sync/syncStatus';
import {
  useConnectSyncMutation,
  useDisconnectSyncMutation,
  usePickSyncDirectoryMutation,
  useRemoveSyncDeviceMutation,
  useRequestFullUploadMutation,
} from '@/store/sync.api';

export type SyncActions = ReturnType<typeof useSyncActions>;

/** The Sync screen's actions, each with its questions. A failure is shown as a toast. */
export function useSyncActions() {
  const { requireAccess } = useFeatureAccess();
  const { choose, confirm } = useDialogs();
  const { showError } = useToasts();
  const [pickDirectory, picking] = usePickSyncDirectoryMutation();
  const [connect, connecting] = useConnectSyncMutation();
  const [disconnect, disconnecting] = useDisconnectSyncMutation();
  const [removeSyncDevice, removing] = useRemoveSyncDeviceMutation();
  const [requestFullUpload, uploading] = useRequestFullUploadMutation();

  function askAboutReminders() {
    return choose({
      title: 'Remind you on this phone too?',
      message:
        'A dose that you log on another device takes a while to arrive here. Until then, this phone may remind you of a dose that you have already taken.',
      options: [
        { value: true, label: 'Remind me here too' },
        { value: false, label: 'Only on my other device' },
      ],
    });
  }

  async function chooseDirectory() {
    if (!requireAccess('sync')) return;
    const choice = await pickDirectory().unwrap().catch(showError);
    if (!choice) return;
    const areRemindersEnabled = choice.isJoining ? await askAboutReminders() : undefined;
    if (areRemindersEnabled === null) return;
    await connect({ directory: choice.directory, areRemindersEnabled }).unwrap().catch(showError);
  }

  async function turnOff() {
    const removal = await choose({
      title: 'Turn off sync?',
      message:
        'Everything stays on this phone. You can also remove the files that this phone wrote to the folder. Your other devices keep what they have received.',
      options: [
        { value: 'none', label: 'Turn off' },
        { value: 'thisDevice', label: 'Turn off and remove files', variant: 'danger' },
      ],
    });
    if (removal) await disconnect(removal).unwrap().catch(showError);
  }

  async function removeDevice({ deviceId, name }: SyncDevice) {
    if (!requireAccess('sync')) return;
    const isConfirmed = await confirm({
      title: `Remove ${name}?`,
      message:
        'For a device that you no longer use. Its files leave the folder, and everything it logged is kept. It returns to this list if it syncs again.',
      confirmLabel: 'Remove device',
      isDestructive: true,
    });
    if (isConfirmed) await removeSyncDevice(deviceId).unwrap().catch(showError);
  }

  async function uploadEverything() {
    if (requireAccess('sync')) await requestFullUpload().unwrap().catch(showError);
  }

  const isBusy = [picking, connecting, disconnecting, removing, uploading].some(
    ({ isLoading }) => isLoading,
  );
  return { chooseDirectory, turnOff, removeDevice, uploadEverything, isBusy };
}
