import type { PageImage } from './pageImage';

export interface PdfPage {
  type: 'pdf';
  fileUri: string;
  pageIndex: number;
}

/** A page of a report that is being imported. */
export type LabPage = { type: 'photo'; image: PageImage } | PdfPage;

/** A page of a saved original. */
export type OriginalPage = { type: 'file'; fileUri: string } | PdfPage;

export function listPdfPages(fileUri: string, pageCount: number): PdfPage[] {
  return Array.from({ length: pageCount }, (_, pageIndex) => ({ type: 'pdf', fileUri, pageIndex }));
}
