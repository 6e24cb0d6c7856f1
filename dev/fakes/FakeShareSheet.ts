import type { SharedFile, ShareSheet } from '@/platform/shareSheet';

/** Like Android, keeps each temporary copy until `removeTemporaryFiles`. */
export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];
  readonly temporaryFileNames = new Set<string>();

  async shareFile(file: SharedFile) {
    if (/[/\\]/.test(file.name)) {
      throw new Error(`name must not contain a path separator, received ${file.name}`);
    }
    this.sharedFiles.push(file);
    this.temporaryFileNames.add(file.name);
  }

  removeTemporaryFiles() {
    this.temporaryFileNames.clear();
  }

  getLastSharedText(): string {
    const content = this.sharedFiles.at(-1)?.content;
    if (content === undefined) throw new Error('shareFile has not been called');
    return typeof content === 'string' ? content : new TextDecoder().decode(content);
  }
}
