import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';

import { ListRow } from '@/components/list/ListRow';
import { useGetSyncStatusQuery } from '@/store/sync.api';

export function SyncRow() {
  const { navigate } = useNavigation();
  const { data: status } = useGetSyncStatusQuery();

  function getStatusLabel() {
    if (!status) return 'Off';
    if (status.isPaused) return 'Paused';
    return status.problem ? 'Needs attention' : 'On';
  }

  return (
    <ListRow
      icon={Cloud}
      title="Cloud sync"
      value={getStatusLabel()}
      onPress={() => navigate('Sync')}
    />
  );
}
