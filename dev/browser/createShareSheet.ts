import type { ShareSheet } from '@/platform/shareSheet';

/** Downloads the file. The preview's "PDF" is the report's HTML, so it is saved as such. */
export function createShareSheet(): ShareSheet {
  const objectUrls: string[] = [];
  return {
    async shareFile({ name, content }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content as BlobPart]));
      link.download = name.replace(/\.pdf$/, '.html');
      objectUrls.push(link.href);
      link.click();
    },
    removeTemporaryFiles() {
      for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
    },
  };
}
