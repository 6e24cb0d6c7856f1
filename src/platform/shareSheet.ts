export interface SharedFile {
  /** A bare file name with its extension. Never built from user text. */
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

export interface ShareSheet {
  /** Resolves when the sheet closes. Neither platform reports whether the user saved the file. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that `shareFile` left for receiving apps. */
  removeTemporaryFiles(): void;
}
