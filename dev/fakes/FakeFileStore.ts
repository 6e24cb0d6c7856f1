import { toBase64 } from '@exodus/bytes/base64.js';

import { assertStoredFileName } from '@/domain/storedFileName';
import type { FileStore } from '@/platform/fileStore';

export class FakeFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array>();

  async writeFile(fileName: string, bytes: Uint8Array) {
    assertStoredFileName(fileName);
    this.files.set(fileName, bytes.slice());
  }

  async readFile(fileName: string) {
    const bytes = this.files.get(fileName);
    if (!bytes) throw new Error(`file ${fileName} does not exist`);
    return bytes.slice();
  }

  getFileSize(fileName: string) {
    return this.files.get(fileName)?.length ?? null;
  }

  getFileUri(fileName: string) {
    const mimeType = fileName.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg';
    return `data:${mimeType};base64,${toBase64(this.files.get(fileName) ?? new Uint8Array())}`;
  }

  deleteFile(fileName: string) {
    this.files.delete(fileName);
  }

  deleteAllFiles() {
    this.files.clear();
  }
}
