import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { PAGE_JPEG_QUALITY, PAGE_LONG_EDGE, type PageImage } from '@/domain/labImport/pageImage';

async function convertPhoto(uri: string): Promise<PageImage> {
  const manipulation = ImageManipulator.manipulate(uri);
  // Decoding applies the EXIF orientation, which the dimensions from the picker may ignore.
  const original = await manipulation.renderAsync();
  if (Math.max(original.width, original.height) > PAGE_LONG_EDGE) {
    const isLandscape = original.width > original.height;
    manipulation.resize(isLandscape ? { width: PAGE_LONG_EDGE } : { height: PAGE_LONG_EDGE });
  }
  const resized = await manipulation.renderAsync();
  try {
    // Encoding from pixels writes none of the source's metadata, such as its location.
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: PAGE_JPEG_QUALITY });
    const file = new File(saved.uri);
    const base64 = await file.base64();
    file.delete();
    return { base64, width: saved.width, height: saved.height };
  } finally {
    for (const nativeObject of [resized, original, manipulation]) nativeObject.release();
  }
}

/** Shrinks and re-encodes the cache files at `uris`, one at a time to bound memory, and deletes them. */
export async function convertPhotos(uris: string[]): Promise<PageImage[]> {
  try {
    const images: PageImage[] = [];
    for (const uri of uris) images.push(await convertPhoto(uri));
    return images;
  } finally {
    for (const uri of uris) {
      const file = new File(uri);
      if (file.exists) file.delete();
    }
  }
}
