export type PaperSize = 'a4' | 'letter';

/** In points. */
export const PAPER_DIMENSIONS: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export const PAGE_MARGIN_POINTS = 40;

export interface PdfPrinter {
  /** `html` must be self-contained and set `@page { margin }`, which only Android reads. */
  printToPdf(html: string, paperSize: PaperSize): Promise<Uint8Array>;
}
