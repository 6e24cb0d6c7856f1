import { requireNativeModule } from 'expo';
import { getIosIdForVendorAsync } from 'expo-application';

import { SYNC_FILE_EXTENSION } from '@/domain/sync/syncFileLimits';

import type { SyncDirectory } from '../syncDirectory';

/** Implemented in modules/sync-directory. A bookmark is base64 text. */
interface SyncDirectoryModule {
  pickDirectory(): Promise<{ bookmark: string; name: string } | null>;
  listFiles(bookmark: string): Promise<{ bookmark: string; fileNames: string[] }>;
  readFile(bookmark: string, fileName: string): Promise<Uint8Array>;
  createFile(bookmark: string, fileName: string, bytes: Uint8Array): Promise<void>;
  deleteFile(bookmark: string, fileName: string): Promise<void>;
}

/** iCloud can list a file that is not downloaded as `.<name>.icloud`. */
function removePlaceholderAffixes(fileName: string): string {
  return fileName.replace(/^\.(.+)\.icloud$/, '$1');
}

export function createIosSyncDirectory(deviceName: string): SyncDirectory {
  const getModule = () => requireNativeModule<SyncDirectoryModule>('SyncDirectory');
  return {
    async pickDirectory() {
      const directory = await getModule().pickDirectory();
      return directory ? { handle: directory.bookmark, name: directory.name } : null;
    },
    async listFiles(handle) {
      const { bookmark, fileNames } = await getModule().listFiles(handle);
      const fileKeys = [...new Set(fileNames.map(removePlaceholderAffixes))].filter(
        (fileName) => fileName.endsWith(SYNC_FILE_EXTENSION) && !fileName.startsWith('.'),
      );
      return { fileKeys, handle: bookmark };
    },
    readFile: (handle, fileKey) => getModule().readFile(handle, fileKey),
    async createFile(handle, fileName, bytes) {
      await getModule().createFile(handle, fileName, bytes);
      return fileName;
    },
    deleteFile: (handle, fileKey) => getModule().deleteFile(handle, fileKey),
    async getDeviceIdentity() {
      const installationId = await getIosIdForVendorAsync();
      if (installationId === null) {
        throw new Error('identifierForVendor is nil until the first unlock after a restart');
      }
      return { installationId, name: deviceName };
    },
  };
}
