import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../documentPicker';

export function createDocumentPicker(): DocumentPicker {
  return {
    async pickDocument(mimeTypes = ['*/*']) {
      const { assets } = await getDocumentAsync({
        type: [...mimeTypes],
        copyToCacheDirectory: true,
      });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return {
        name: asset.name,
        byteCount: file.size,
        uri: file.uri,
        readBytes: () => file.bytes(),
        discard() {
          if (file.exists) file.delete();
        },
      };
    },
  };
}
