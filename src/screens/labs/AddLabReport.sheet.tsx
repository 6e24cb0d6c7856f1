import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';

import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/SheetHost';

const IMPORT_SOURCES = [
  { source: 'camera', icon: Camera, title: 'Take photos' },
  { source: 'library', icon: Images, title: 'Choose photos' },
  { source: 'pdf', icon: FileText, title: 'Choose a PDF' },
] as const;

export function AddLabReportSheet() {
  const navigation = useNavigation();
  const { close } = useSheet();
  return (
    <Sheet title="Add lab report">
      <ListSection footer="Your own AI provider reads the pages, once you allow it. You check every result before it is saved.">
        {IMPORT_SOURCES.map(({ source, ...rowProps }) => (
          <ListRow
            key={source}
            {...rowProps}
            onPress={() => {
              close();
              navigation.navigate('LabImport', { source });
            }}
          />
        ))}
      </ListSection>
      <ListSection>
        <ListRow
          icon={Pencil}
          title="Enter by hand"
          description="No AI provider needed"
          onPress={() => {
            close();
            navigation.navigate('LabReportEditor');
          }}
        />
      </ListSection>
    </Sheet>
  );
}
