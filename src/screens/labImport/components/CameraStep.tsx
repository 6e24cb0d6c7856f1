import { useCallback, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useToasts } from '@/components/overlays/ToastProvider';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useColor } from '@/components/useColor';
import { THUMBNAIL_LONG_EDGE } from '@/domain/labImport/pageImage';
import { MAX_PDF_PAGES } from '@/domain/limits';
import { Page } from '@/layouts/Page.layout';
import { formatCount } from '@/lib/formatText';
import { useAdapters } from '@/store/hooks';
import { useTakePhotoMutation } from '@/store/labImport.api';

import type { LabPages } from '../hooks/useLabPages';
import { PagePicture } from './PagePicture';

export function CameraStep({ labPages }: { labPages: LabPages }) {
  const { selectedPages, remainingCount, addPhotos, closeCamera } = labPages;
  const { camera, haptics } = useAdapters();
  const { showError } = useToasts();
  const spinnerColor = useColor('accent-foreground');
  const [takePhoto, { isLoading }] = useTakePhotoMutation();
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const handleReady = useCallback(() => setStatus('ready'), []);
  const lastPage = selectedPages.at(-1);

  async function capturePage() {
    const { data: image, error } = await takePhoto();
    if (!image) return showError(error);
    haptics.playSelection();
    addPhotos([image]);
  }

  const controls = (
    <View className="flex-row items-center pb-2">
      <View className="flex-1">
        {lastPage && (
          <View className="w-12 overflow-hidden rounded-lg border border-separator">
            <PagePicture page={lastPage} longEdge={THUMBNAIL_LONG_EDGE} frameRatio={3 / 4} />
          </View>
        )}
      </View>
      <Touchable
        aria-label="Take photo"
        disabled={status !== 'ready' || isLoading || remainingCount === 0}
        onPress={capturePage}
        className="size-20 rounded-full border-4 border-accent p-1"
      >
        <View className="flex-1 justify-center rounded-full bg-accent">
          {isLoading && <ActivityIndicator aria-hidden color={spinnerColor} />}
        </View>
      </Touchable>
      <View className="flex-1 items-end pl-2">
        <Button label="Done" variant="secondary" isDisabled={isLoading} onPress={closeCamera} />
      </View>
    </View>
  );

  return (
    <Page
      title="Photograph pages"
      subtitle={
        lastPage ? `${formatCount(selectedPages.length, 'page')} taken` : 'One photo for each page'
      }
      isScrollable={false}
      footer={controls}
    >
      <View className="flex-1 items-center justify-center gap-3 p-4">
        {status === 'failed' ? (
          <Notice
            tone="danger"
            message="The camera could not start. Tap Done to add a photo or PDF instead, or to enter the results by hand."
          />
        ) : (
          <>
            <View className="aspect-[3/4] w-full shrink overflow-hidden rounded-3xl bg-black">
              <camera.Viewfinder onReady={handleReady} onError={() => setStatus('failed')} />
            </View>
            <Text variant="secondary" className="text-center">
              {remainingCount === 0
                ? `That is the limit of ${MAX_PDF_PAGES} pages.`
                : 'Lay the page flat in good light, and fill the frame.'}
            </Text>
          </>
        )}
      </View>
    </Page>
  );
}
