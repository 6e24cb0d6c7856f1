import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { ActivityIndicator, Image, View } from 'react-native';

import { Text } from '@/components/Text';
import { useColor } from '@/components/useColor';
import type { LabPage, OriginalPage } from '@/domain/labImport/labPage';
import { toImageUri } from '@/domain/labImport/pageImage';
import { useRenderPdfPageQuery } from '@/store/labImport.api';

export type ViewablePage = LabPage | OriginalPage;

interface PagePictureProps {
  page: ViewablePage;
  /** Pixels at which a PDF page is rendered. */
  longEdge: number;
  /** A fixed width-to-height ratio to fit the page into. Defaults to the page's own. */
  frameRatio?: number;
  label?: string;
}

const A4_RATIO = 210 / 297;

/** A page at the full width of its parent. */
export function PagePicture({ page, longEdge, frameRatio, label }: PagePictureProps) {
  const spinnerColor = useColor('muted');
  const [fileRatio, setFileRatio] = useState(A4_RATIO);
  const { currentData, isError } = useRenderPdfPageQuery(
    page.type === 'pdf' ? { ...page, longEdge } : skipToken,
  );
  const image = page.type === 'photo' ? page.image : currentData;
  const uri = page.type === 'file' ? page.fileUri : image && toImageUri(image);
  const aspectRatio = frameRatio ?? (image ? image.width / image.height : fileRatio);

  function measureFile() {
    if (page.type === 'file')
      Image.getSize(page.fileUri, (width, height) => setFileRatio(width / height));
  }

  return (
    <View
      className="w-full items-center justify-center bg-surface-secondary"
      style={{ aspectRatio }}
    >
      {uri ? (
        <Image
          source={{ uri }}
          accessible={Boolean(label)}
          role={label ? 'img' : undefined}
          aria-label={label}
          resizeMode="contain"
          onLoad={measureFile}
          style={{ width: '100%', height: '100%' }}
        />
      ) : isError ? (
        <Text variant="secondary" className="p-3 text-center">
          This page cannot be shown.
        </Text>
      ) : (
        <ActivityIndicator aria-hidden color={spinnerColor} />
      )}
    </View>
  );
}
