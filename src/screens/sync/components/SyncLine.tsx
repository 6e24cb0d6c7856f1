import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';

import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { DAY_MS } from '@/domain/time/durations';
import { describeLastSync } from '@/lib/describeSync';
import { formatList, joinDetails } from '@/lib/formatText';
import { useGetSyncStatusQuery } from '@/store/sync.api';

/** Tells Today how current its view of the other devices is. Renders nothing while sync is off. */
export function SyncLine() {
  const navigation = useNavigation();
  const { data: status } = useGetSyncStatusQuery();
  if (!status) return null;

  const { mergeOffers, problem, isPaused, lastSyncAgeMs } = status;
  const openSync = () => navigation.navigate('Sync');
  const isWarning = isPaused || problem !== null || (lastSyncAgeMs ?? 0) >= DAY_MS;
  const tone = isWarning ? 'warning' : 'muted';
  return (
    <>
      <Touchable
        onPress={openSync}
        className="-my-2 min-h-11 flex-row items-center justify-center gap-1.5"
      >
        <Icon icon={isWarning ? CloudAlert : CloudCheck} color={tone} size={16} />
        <Text variant="secondary" tone={tone} className="shrink">
          {joinDetails(
            describeLastSync(status),
            isPaused ? 'Paused' : problem && 'Needs attention',
          )}
        </Text>
      </Touchable>
      {mergeOffers.length > 0 && (
        <Notice
          tone="warning"
          message={`Another device also has ${formatList(mergeOffers.map(({ name }) => name))}. Doses logged there are not shown here yet.`}
          action={{ label: 'Review', onPress: openSync }}
        />
      )}
    </>
  );
}
