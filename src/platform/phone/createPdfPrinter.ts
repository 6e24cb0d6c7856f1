import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { PAGE_MARGIN_POINTS, PAPER_DIMENSIONS, type PdfPrinter } from '../pdfPrinter';

export function createPdfPrinter(): PdfPrinter {
  return {
    async printToPdf(html, paperSize) {
      const margin = PAGE_MARGIN_POINTS;
      const { uri } = await printToFileAsync({
        html,
        ...PAPER_DIMENSIONS[paperSize],
        margins: { top: margin, right: margin, bottom: margin, left: margin },
      });
      const file = new File(uri);
      try {
        return await file.bytes();
      } finally {
        file.delete();
      }
    },
  };
}
