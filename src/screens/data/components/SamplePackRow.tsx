import Table from 'lucide-react-native/icons/table';

import { ListRow } from '@/components/list/ListRow';
import { useOpenSheet } from '@/components/overlays/SheetHost';

import { SamplePackSheet } from '../SamplePack.sheet';

export function SamplePackRow() {
  const openSheet = useOpenSheet();
  return (
    <ListRow
      icon={Table}
      title="Save sample pack"
      description="Templates to fill in"
      onPress={() => openSheet(<SamplePackSheet />)}
    />
  );
}
