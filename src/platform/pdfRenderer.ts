import type { PageImage } from '@/domain/labImport/pageImage';

/** A `locked` PDF needs a password. */
export type PdfInfo = { status: 'ready'; pageCount: number } | { status: 'locked' | 'invalid' };

export interface PdfRenderer {
  inspectPdf(fileUri: string): Promise<PdfInfo>;
  /** `pageIndex` is 0-based and `longEdge` is in pixels. */
  renderPage(fileUri: string, pageIndex: number, longEdge: number): Promise<PageImage>;
}
