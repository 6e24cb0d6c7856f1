/**
 * The app's private, permanent files, such as lab originals. Records store the file name and never
 * the URI, because the iOS container path changes with each install. A name identifies one
 * content: backup and sync never replace an existing file.
 */
export interface FileStore {
  /** Atomic: after a failure or a crash, `fileName` is absent or complete. */
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Rejects when the file is absent, as it is until sync has delivered it. */
  readFile(fileName: string): Promise<Uint8Array>;
  /** Returns null when the file is absent. */
  getFileSize(fileName: string): number | null;
  /** For `Image` and the share sheet. */
  getFileUri(fileName: string): string;
  /** An absent file is a no-op. */
  deleteFile(fileName: string): void;
  deleteAllFiles(): void;
}
