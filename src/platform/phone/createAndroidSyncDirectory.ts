import { getAndroidId } from 'expo-application';
import { Directory, File } from 'expo-file-system';

import { MAX_SYNC_FILE_BYTES } from '@/domain/sync/syncFileLimits';

import type { SyncDirectory } from '../syncDirectory';

// A provider appends the extension of any more specific type to the file name.
const SYNC_FILE_MIME_TYPE = 'application/octet-stream';
const MEDIA_TYPE_PATTERN = /^(image\/|video\/|audio\/|application\/pdf)/;
// An empty marker such as `.nomedia` would be reported as a partial download on every pass.
const HIDDEN_FILE_PATTERN = /%2F\.[\w.-]+$/;

/** A tree URI ends in a document id such as `primary:Sync/Vialnote`, or in an opaque one. */
function getDirectoryName(treeUri: string): string {
  const name = /[:/]([^:/]+)\/?$/.exec(decodeURIComponent(treeUri).split('/tree/')[1] ?? '')?.[1];
  return name && !/^[\d\W]+$/.test(name) ? name : 'Chosen folder';
}

/** Uses the Storage Access Framework. expo-file-system persists the picker's grant. */
export function createAndroidSyncDirectory(deviceName: string): SyncDirectory {
  return {
    async pickDirectory() {
      try {
        const { uri } = await Directory.pickDirectoryAsync();
        return { handle: uri, name: getDirectoryName(uri) };
      } catch (error) {
        if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
        throw error;
      }
    },
    async listFiles(handle) {
      const directory = new Directory(handle);
      // The framework lists a missing directory as empty.
      if (!directory.exists) throw new Error('sync directory does not exist');
      const fileKeys = directory
        .list()
        .filter((entry) => entry instanceof File && !HIDDEN_FILE_PATTERN.test(entry.uri))
        .map(({ uri }) => uri);
      return { fileKeys, handle };
    },
    async readFile(_handle, fileKey) {
      const file = new File(fileKey);
      const isUnrelated = file.size > MAX_SYNC_FILE_BYTES || MEDIA_TYPE_PATTERN.test(file.type);
      return isUnrelated ? null : file.bytes();
    },
    async createFile(handle, fileName, bytes) {
      const file = new Directory(handle).createFile(fileName, SYNC_FILE_MIME_TYPE);
      try {
        file.write(bytes);
        // The calls above are synchronous. This read also lets the UI run between two files.
        const { length } = await file.bytes();
        if (length !== bytes.length) throw new Error(`wrote ${length} of ${bytes.length} bytes`);
      } catch (error) {
        file.delete();
        throw error;
      }
      return file.uri;
    },
    async deleteFile(_handle, fileKey) {
      const file = new File(fileKey);
      if (file.exists) file.delete();
    },
    getDeviceIdentity: async () => ({ installationId: getAndroidId(), name: deviceName }),
  };
}
