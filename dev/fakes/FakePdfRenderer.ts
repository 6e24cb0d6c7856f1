import type { PdfInfo, PdfRenderer } from '@/platform/pdfRenderer';

import { buildPageImage } from './buildPageImage';

/** Reports `info` for every file. */
export class FakePdfRenderer implements PdfRenderer {
  info: PdfInfo = { status: 'ready', pageCount: 1 };

  async inspectPdf() {
    return this.info;
  }

  async renderPage(_fileUri: string, pageIndex: number) {
    if (this.info.status !== 'ready' || pageIndex >= this.info.pageCount) {
      throw new Error(`The PDF has no page at pageIndex ${pageIndex}`);
    }
    return buildPageImage(`pdf page ${pageIndex + 1}`);
  }
}
