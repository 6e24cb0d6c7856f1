/** A private temporary copy of the file that the user chose. */
export interface PickedDocument {
  name: string;
  byteCount: number;
  uri: string;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the temporary copy. The user's own file is untouched. */
  discard(): void;
}

export interface DocumentPicker {
  /**
   * Resolves to null when the user cancels. Omit `mimeTypes` for CSV and JSON, which Android's
   * file providers label inconsistently.
   */
  pickDocument(mimeTypes?: readonly string[]): Promise<PickedDocument | null>;
}
