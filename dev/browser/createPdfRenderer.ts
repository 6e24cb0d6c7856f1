import type { PDFDocumentProxy } from 'pdfjs-dist';

import type { PdfRenderer } from '@/platform/pdfRenderer';

import { drawPageImage } from './drawPageImage';

async function readPdf<Result>(
  fileUri: string,
  operation: (pdf: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  // Loading the worker module on the main thread makes pdf.js run without a worker URL.
  // @ts-expect-error The worker module has no type declarations.
  await import('pdfjs-dist/build/pdf.worker.mjs');
  const { getDocument } = await import('pdfjs-dist');
  const data = await (await fetch(fileUri)).arrayBuffer();
  const loadingTask = getDocument({ data, isEvalSupported: false, verbosity: 0 });
  try {
    return await operation(await loadingTask.promise);
  } finally {
    await loadingTask.destroy();
  }
}

export function createPdfRenderer(): PdfRenderer {
  return {
    async inspectPdf(fileUri) {
      try {
        return await readPdf(fileUri, async (pdf) => ({
          status: 'ready',
          pageCount: pdf.numPages,
        }));
      } catch (error) {
        const { name } = error as Error;
        if (name === 'PasswordException') return { status: 'locked' };
        if (name === 'InvalidPDFException') return { status: 'invalid' };
        throw error;
      }
    },

    renderPage: (fileUri, pageIndex, longEdge) =>
      readPdf(fileUri, async (pdf) => {
        const page = await pdf.getPage(pageIndex + 1);
        const { width, height } = page.getViewport({ scale: 1 });
        const viewport = page.getViewport({ scale: longEdge / Math.max(width, height) });
        return drawPageImage(
          viewport,
          (canvasContext) => page.render({ canvasContext, viewport }).promise,
        );
      }),
  };
}
