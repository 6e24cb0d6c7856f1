import { MAX_SYNC_FILE_BYTES } from '@/domain/sync/syncFileLimits';
import type { DeviceIdentity, PickedDirectory, SyncDirectory } from '@/platform/syncDirectory';

/** One device's view of a cloud directory. Devices that share `files` see each other at once. */
export class FakeSyncDirectory implements SyncDirectory {
  /** Null makes the picker report a cancellation. */
  pickedDirectory: PickedDirectory | null = { handle: 'fake-directory', name: 'Vialnote Sync' };
  identity: DeviceIdentity = { installationId: 'fake-installation', name: 'iPhone' };
  isAvailable = true;
  isWritable = true;
  readonly undownloadedFileKeys = new Set<string>();

  constructor(public files = new Map<string, Uint8Array>()) {}

  async pickDirectory() {
    return this.pickedDirectory;
  }

  async listFiles(handle: string) {
    this.assertAvailable();
    return { fileKeys: [...this.files.keys()], handle };
  }

  async readFile(_handle: string, fileKey: string) {
    this.assertAvailable();
    const bytes = this.files.get(fileKey);
    if (!bytes) throw new Error(`file ${fileKey} does not exist`);
    if (this.undownloadedFileKeys.has(fileKey)) throw new Error(`${fileKey} is not downloaded`);
    return bytes.length > MAX_SYNC_FILE_BYTES ? null : bytes;
  }

  async createFile(_handle: string, fileName: string, bytes: Uint8Array) {
    this.assertWritable();
    if (this.files.has(fileName)) throw new Error(`file ${fileName} already exists`);
    this.files.set(fileName, bytes);
    return fileName;
  }

  async deleteFile(_handle: string, fileKey: string) {
    this.assertWritable();
    this.files.delete(fileKey);
  }

  async getDeviceIdentity() {
    return this.identity;
  }

  private assertAvailable() {
    if (!this.isAvailable) throw new Error('sync directory does not exist');
  }

  private assertWritable() {
    this.assertAvailable();
    if (!this.isWritable) throw new Error('sync directory is read-only');
  }
}
