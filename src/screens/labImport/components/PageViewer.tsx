import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { PAGE_LONG_EDGE } from '@/domain/labImport/pageImage';

import { PagePicture, type ViewablePage } from './PagePicture';

const ZOOM_FACTOR = 2.25;

/** Shows one of `pages` at a time, and fills its parent. */
export function PageViewer({ pages }: { pages: ViewablePage[] }) {
  const [pageIndex, setPageIndex] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const [frameWidth, setFrameWidth] = useState(0);
  const page = pages[pageIndex];
  const label = `Page ${pageIndex + 1} of ${pages.length}`;

  return (
    <Card className="flex-1 gap-0 overflow-hidden p-0">
      <ScrollView
        key={pageIndex}
        nestedScrollEnabled
        tabIndex={0}
        className="flex-1"
        onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)}
      >
        <ScrollView horizontal tabIndex={0} scrollEnabled={isZoomed}>
          <View style={{ width: isZoomed ? frameWidth * ZOOM_FACTOR : frameWidth }}>
            {page && <PagePicture page={page} longEdge={PAGE_LONG_EDGE} label={label} />}
          </View>
        </ScrollView>
      </ScrollView>
      <View className="flex-row items-center border-t border-separator pr-1 pl-4">
        <Text variant="label" tone="muted" maxFontSizeMultiplier={1.4} className="flex-1">
          {label}
        </Text>
        {pages.length > 1 && (
          <>
            <IconButton
              icon={ChevronLeft}
              label="Previous page"
              variant="plain"
              isDisabled={pageIndex === 0}
              onPress={() => setPageIndex(pageIndex - 1)}
            />
            <IconButton
              icon={ChevronRight}
              label="Next page"
              variant="plain"
              isDisabled={pageIndex === pages.length - 1}
              onPress={() => setPageIndex(pageIndex + 1)}
            />
          </>
        )}
        <IconButton
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          variant="plain"
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </View>
    </Card>
  );
}
