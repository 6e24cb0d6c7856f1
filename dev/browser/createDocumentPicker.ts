import type { DocumentPicker } from '@/platform/documentPicker';

function chooseFile(mimeTypes: readonly string[]): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join(',');
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Opens the browser's file chooser. */
export function createDocumentPicker(): DocumentPicker {
  return {
    async pickDocument(mimeTypes = []) {
      const file = await chooseFile(mimeTypes);
      if (!file) return null;
      const uri = URL.createObjectURL(file);
      return {
        name: file.name,
        byteCount: file.size,
        uri,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        discard: () => URL.revokeObjectURL(uri),
      };
    },
  };
}
