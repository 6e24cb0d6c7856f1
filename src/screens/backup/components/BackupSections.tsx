import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';

import { BackupRow } from './BackupRow';

/** The backup, restore and erase rows of the Data screen. */
export function BackupSections() {
  const navigation = useNavigation();
  return (
    <>
      <ListSection
        title="Backup"
        footer="One file with everything except your API keys. It is not encrypted, so keep it somewhere private."
      >
        <BackupRow title="Save a backup" />
        <ListRow
          icon={ArchiveRestore}
          title="Restore a backup"
          description="Adds what is missing here"
          onPress={() => navigation.navigate('Restore')}
        />
      </ListSection>
      <ListSection>
        <ListRow
          icon={Trash2}
          iconColor="danger"
          title="Erase all data"
          titleTone="danger"
          onPress={() => navigation.navigate('EraseData')}
        />
      </ListSection>
    </>
  );
}
