import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Package from 'lucide-react-native/icons/package';
import Syringe from 'lucide-react-native/icons/syringe';

import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { useDoseSheet } from '@/screens/doses/useDoseSheet';

export function CompoundLinks({ compoundId, canLog }: { compoundId: string; canLog: boolean }) {
  const navigation = useNavigation();
  const openDoseSheet = useDoseSheet();
  const openHistory = () =>
    navigation.navigate('Tabs', { screen: 'History', params: { compoundId } }, { pop: true });
  return (
    <ListSection>
      {canLog && (
        <ListRow
          icon={Syringe}
          title="Log a dose"
          onPress={() => openDoseSheet({ type: 'manual', compoundId })}
        />
      )}
      <ListRow
        icon={Package}
        title="Stock"
        onPress={() => navigation.navigate('CompoundStock', { compoundId })}
      />
      <ListRow icon={CalendarDays} title="Show in History" onPress={openHistory} />
    </ListSection>
  );
}
