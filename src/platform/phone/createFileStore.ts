import { Directory, File, Paths } from 'expo-file-system';

import { assertStoredFileName } from '@/domain/storedFileName';

import type { FileStore } from '../fileStore';

export function createFileStore(): FileStore {
  // plugins/withAndroidBackupRules.js names this directory.
  const directory = new Directory(Paths.document, 'attachments');

  function getFile(fileName: string): File {
    assertStoredFileName(fileName);
    return new File(directory, fileName);
  }

  return {
    async writeFile(fileName, bytes) {
      const destination = getFile(fileName);
      directory.create({ idempotent: true });
      const partialFile = new File(directory, `${fileName}.partial`);
      partialFile.create({ overwrite: true });
      try {
        partialFile.write(bytes);
        await partialFile.move(destination, { overwrite: true });
      } catch (error) {
        partialFile.delete();
        throw error;
      }
    },
    readFile: async (fileName) => getFile(fileName).bytes(),
    getFileSize(fileName) {
      const file = getFile(fileName);
      return file.exists ? file.size : null;
    },
    getFileUri: (fileName) => getFile(fileName).uri,
    deleteFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },
    deleteAllFiles() {
      if (directory.exists) directory.delete();
    },
  };
}
