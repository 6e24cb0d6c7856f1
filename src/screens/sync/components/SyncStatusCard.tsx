import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { useToasts } from '@/components/overlays/ToastProvider';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { SyncStatus } from '@/domain/sync/syncStatus';
import { describeLastSync, describeSyncProgress } from '@/lib/describeSync';
import { useAppDispatch } from '@/store/hooks';
import { syncNow } from '@/store/sync.api';

function getAppearance({ isPaused, progress, problem, mergeOffers }: SyncStatus) {
  if (isPaused) return { icon: CloudOff, color: 'muted', title: 'Paused' } as const;
  if (progress) return { icon: RefreshCw, color: 'accent', title: 'Syncing' } as const;
  if (problem || mergeOffers.length > 0) {
    return { icon: CloudAlert, color: 'warning', title: 'Needs attention' } as const;
  }
  return { icon: CloudCheck, color: 'accent', title: 'Sync is on' } as const;
}

export function SyncStatusCard({ status }: { status: SyncStatus }) {
  const dispatch = useAppDispatch();
  const { showError } = useToasts();
  const { progress, isPaused } = status;
  const { icon, color, title } = getAppearance(status);
  return (
    <Card className="gap-4">
      <View accessible className="flex-row items-center gap-3">
        <IconBadge icon={icon} color={color} size={52} />
        <View className="flex-1">
          <Text variant="headline">{title}</Text>
          <Text variant="secondary">
            {progress ? describeSyncProgress(progress) : describeLastSync(status)}
          </Text>
        </View>
      </View>
      {progress?.totalFileCount && progress.totalFileCount > 1 ? (
        <ProgressBar
          label="Files read"
          progress={progress.completedFileCount / progress.totalFileCount}
        />
      ) : null}
      {!isPaused && (
        <Button
          variant="secondary"
          icon={RefreshCw}
          label="Sync now"
          isLoading={progress !== null}
          onPress={() => dispatch(syncNow()).catch(showError)}
        />
      )}
    </Card>
  );
}
