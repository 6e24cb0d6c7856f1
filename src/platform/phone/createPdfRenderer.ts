import { PAGE_JPEG_QUALITY } from '@/domain/labImport/pageImage';

import { requirePdfPages } from '../../../modules/pdf-pages';
import type { PdfRenderer } from '../pdfRenderer';

export function createPdfRenderer(): PdfRenderer {
  return {
    inspectPdf: (fileUri) => requirePdfPages().inspectPdf(fileUri),
    renderPage: (fileUri, pageIndex, longEdge) =>
      requirePdfPages().renderPage(fileUri, pageIndex, longEdge, PAGE_JPEG_QUALITY),
  };
}
