import type { DocumentPicker, PickedDocument } from '@/platform/documentPicker';

/** Returns the queued documents in order. With none queued, the user cancels. */
export class FakeDocumentPicker implements DocumentPicker {
  private readonly queuedDocuments: { name: string; bytes: Uint8Array }[] = [];
  /** Contents of the temporary copies that have not been discarded, by URI. */
  readonly temporaryFiles = new Map<string, Uint8Array>();

  queueDocument(name: string, content: string | Uint8Array) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.queuedDocuments.push({ name, bytes });
  }

  async pickDocument(): Promise<PickedDocument | null> {
    const document = this.queuedDocuments.shift();
    if (!document) return null;
    const uri = `file:///cache/DocumentPicker/${document.name}`;
    this.temporaryFiles.set(uri, document.bytes);
    return {
      name: document.name,
      byteCount: document.bytes.length,
      uri,
      readBytes: async () => {
        const bytes = this.temporaryFiles.get(uri);
        if (!bytes) throw new Error(`readBytes was called after discard for ${uri}`);
        return bytes;
      },
      discard: () => void this.temporaryFiles.delete(uri),
    };
  }
}
