import type { PaperSize, PdfPrinter } from '@/platform/pdfPrinter';

/** Records each document. The returned bytes are its HTML, not a PDF. */
export class FakePdfPrinter implements PdfPrinter {
  readonly printedDocuments: { html: string; paperSize: PaperSize }[] = [];

  async printToPdf(html: string, paperSize: PaperSize) {
    this.printedDocuments.push({ html, paperSize });
    return new TextEncoder().encode(html);
  }
}
