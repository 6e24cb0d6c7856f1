import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { LockedNotice } from '@/components/billing/LockedNotice';
import { Button } from '@/components/Button';
import type { CompoundDetail } from '@/services/compoundOverview.service';

import { useScheduleActions } from '../hooks/useScheduleActions';
import { getScheduleStatus } from '../scheduleStatus';

/** The buttons that fit the state of the schedule. */
export function ScheduleActions({ detail }: { detail: CompoundDetail }) {
  const navigation = useNavigation();
  const { pause, resume, restore } = useScheduleActions(detail);
  const editSchedule = () =>
    navigation.navigate('ScheduleEditor', { compoundId: detail.compound.id });

  switch (getScheduleStatus(detail)) {
    case 'archived':
      return <Button label="Restore compound" icon={ArchiveRestore} onPress={restore} />;
    case 'locked':
      return <LockedNotice feature="multipleCompounds" />;
    case 'paused':
      return <Button label="Resume schedule" icon={Play} onPress={resume} />;
    case 'finished':
      return <Button label="Edit schedule" onPress={editSchedule} />;
    case null:
      if (!detail.currentVersion) return <Button label="Add a schedule" onPress={editSchedule} />;
      return (
        <View className="flex-row flex-wrap gap-2">
          <Button label="Edit schedule" onPress={editSchedule} className="grow" />
          <Button label="Pause" icon={Pause} variant="secondary" onPress={pause} className="grow" />
        </View>
      );
  }
}
