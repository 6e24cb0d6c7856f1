import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { View } from 'react-native';

import { CompoundBadge } from '@/components/CompoundBadge';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/list/ListRow';
import type { Compound } from '@/domain/compound/compound';
import type { DoseLog } from '@/domain/dose/doseLog';
import { HOUR_MS } from '@/domain/time/durations';
import { toLocalDate } from '@/domain/time/localDate';
import { describeLog } from '@/lib/describeToday';
import { SiteSuggestion } from '@/screens/doses/components/SiteSuggestion';
import { useDoseSheet } from '@/screens/doses/useDoseSheet';
import { useFormatter } from '@/store/hooks';

const SITE_OFFER_DURATION_MS = HOUR_MS;

interface LoggedDoseRowProps {
  log: DoseLog;
  compound: Compound;
  now: Date;
}

export function LoggedDoseRow({ log, compound, now }: LoggedDoseRowProps) {
  const formatter = useFormatter();
  const openDoseSheet = useDoseSheet();
  const isTaken = log.status === 'taken';
  const isRecent = now.getTime() - Date.parse(log.takenAt) < SITE_OFFER_DURATION_MS;
  const description = describeLog(log, toLocalDate(now), formatter);
  const openSheet = () => openDoseSheet({ type: 'log', logId: log.id });

  return (
    <View>
      <ListRow
        title={compound.name}
        description={description}
        leading={<CompoundBadge compound={compound} />}
        accessibilityLabel={`${compound.name}, ${isTaken ? 'taken, ' : ''}${description}`}
        onPress={openSheet}
        onLongPress={openSheet}
        control={
          // Inert and in the Log button's position, so that a double tap opens nothing.
          <View className="min-w-11 items-end pr-1">
            <Icon
              icon={isTaken ? CircleCheck : CircleSlash}
              color={isTaken ? 'accent' : 'muted'}
              size={28}
            />
          </View>
        }
      />
      {isRecent && <SiteSuggestion log={log} compound={compound} />}
    </View>
  );
}
