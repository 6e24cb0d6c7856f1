import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileUp from 'lucide-react-native/icons/file-up';
import Syringe from 'lucide-react-native/icons/syringe';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';

export function FirstCompoundPrompt() {
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        icon={Syringe}
        title="Start with what you take"
        message="Set a schedule once, then log each dose with one tap."
      >
        <Button
          label="Add your first compound"
          onPress={() => navigation.navigate('CompoundEditor')}
        />
      </EmptyState>
      <ListSection title="Already keeping track?">
        <ListRow
          icon={FileUp}
          title="Import a spreadsheet"
          description="Doses, weight or labs, as CSV"
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon={ArchiveRestore}
          title="Restore a backup"
          description="Everything from another phone"
          onPress={() => navigation.navigate('Restore')}
        />
      </ListSection>
    </>
  );
}
