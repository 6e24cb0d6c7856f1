import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/overlays/Sheet';
import { useOpenSheet } from '@/components/overlays/SheetHost';
import { SelectionMark } from '@/components/SelectionMark';
import { IsOnSurfaceContext } from '@/components/surfaceLevel';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { LabPage } from '@/domain/labImport/labPage';
import { PAGE_LONG_EDGE, THUMBNAIL_LONG_EDGE } from '@/domain/labImport/pageImage';

import { PagePicture } from './PagePicture';

interface PageTileProps {
  page: LabPage;
  pageNumber: number;
  isSelected: boolean;
  isDisabled: boolean;
  onToggle: () => void;
}

export function PageTile({ page, pageNumber, isSelected, isDisabled, onToggle }: PageTileProps) {
  const openSheet = useOpenSheet();
  const label = `Page ${pageNumber}`;

  function openPreview() {
    void openSheet(
      <Sheet title={label}>
        <View className="overflow-hidden rounded-2xl border border-separator">
          <PagePicture page={page} longEdge={PAGE_LONG_EDGE} label={label} />
        </View>
      </Sheet>,
    );
  }

  return (
    <View className="w-1/2">
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onToggle()}
        className={`m-1.5 overflow-hidden rounded-3xl border-2 bg-surface ${isSelected ? 'border-accent' : 'border-separator'}`}
      >
        <View className={isSelected ? undefined : 'opacity-40'}>
          <PagePicture page={page} longEdge={THUMBNAIL_LONG_EDGE} frameRatio={3 / 4} />
        </View>
        <View className="min-h-11 flex-row items-center gap-2 border-t border-separator px-3">
          <Text variant="label" className="flex-1">
            {label}
          </Text>
          <SelectionMark shape="checkbox" isSelected={isSelected} />
        </View>
      </Touchable>
      <View className="absolute top-3.5 right-3.5">
        <IsOnSurfaceContext value>
          <IconButton icon={Maximize2} label={`Enlarge page ${pageNumber}`} onPress={openPreview} />
        </IsOnSurfaceContext>
      </View>
    </View>
  );
}
