import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ShareSheet } from '../shareSheet';

export function createShareSheet(): ShareSheet {
  const getShareDirectory = () => new Directory(Paths.cache, 'share');

  function removeTemporaryFiles() {
    const directory = getShareDirectory();
    if (directory.exists) directory.delete();
  }

  return {
    removeTemporaryFiles,
    async shareFile({ name, mimeType, content }) {
      const file = new File(getShareDirectory(), name);
      try {
        file.create({ intermediates: true, overwrite: true });
        file.write(content);
        await shareAsync(file.uri, { mimeType });
      } finally {
        // On Android the receiving app can read the file after the sheet has closed, so there
        // the copy stays until the next launch.
        if (Platform.OS === 'ios') removeTemporaryFiles();
      }
    },
  };
}
