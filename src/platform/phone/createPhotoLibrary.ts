import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoLibrary } from '../photoLibrary';
import { convertPhotos } from './convertPhotos';

export function createPhotoLibrary(): PhotoLibrary {
  return {
    async pickPhotos(maxCount) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: maxCount,
      });
      return convertPhotos((assets ?? []).map(({ uri }) => uri));
    },
  };
}
