import type { PdfPage } from '@/domain/labImport/labPage';
import type { PageImage } from '@/domain/labImport/pageImage';
import { MAX_PDF_BYTES } from '@/domain/limits';
import { UserError } from '@/domain/UserError';
import type { PickedDocument } from '@/platform/documentPicker';

import type { ServiceContext } from './context';

interface PickedPdf {
  /** The caller discards it. */
  document: PickedDocument;
  pageCount: number;
}

function rethrowAs(code: string, userMessage: string) {
  return (cause: unknown): never => {
    throw new UserError(`Reading a page failed with ${code}`, { code, userMessage, cause });
  };
}

export async function countPdfPages({ pdfRenderer }: ServiceContext, fileUri: string) {
  const info = await pdfRenderer.inspectPdf(fileUri);
  if (info.status === 'ready' && info.pageCount > 0) return info.pageCount;
  if (info.status === 'locked') {
    throw new UserError('The PDF requires a password', {
      code: 'pdfLocked',
      userMessage:
        'This PDF is locked with a password. Open it in another app, then save an unlocked copy or take screenshots of its pages.',
    });
  }
  throw new UserError('The file is not a PDF with at least one page', {
    code: 'pdfInvalid',
    userMessage: 'This file could not be opened as a PDF. Download it from your lab again.',
  });
}

/** Resolves with null when the user cancels. */
export async function pickPdf(context: ServiceContext): Promise<PickedPdf | null> {
  const document = await context.documentPicker.pickDocument(['application/pdf']);
  if (!document) return null;
  try {
    if (document.byteCount > MAX_PDF_BYTES) {
      throw new UserError(`byteCount ${document.byteCount} exceeds ${MAX_PDF_BYTES}`, {
        code: 'pdfTooLarge',
        userMessage: `This PDF is larger than ${MAX_PDF_BYTES / 1e6} MB. Take screenshots of the pages with results, and add those from your photo library.`,
      });
    }
    return { document, pageCount: await countPdfPages(context, document.uri) };
  } catch (error) {
    document.discard();
    throw error;
  }
}

export function renderPdfPage(
  { pdfRenderer }: ServiceContext,
  { fileUri, pageIndex, longEdge }: PdfPage & { longEdge: number },
): Promise<PageImage> {
  return pdfRenderer
    .renderPage(fileUri, pageIndex, longEdge)
    .catch(rethrowAs('pdfInvalid', `Page ${pageIndex + 1} of this PDF is damaged. Leave it out.`));
}

export function pickPhotos({ photoLibrary }: ServiceContext, maxCount: number) {
  return photoLibrary
    .pickPhotos(maxCount)
    .catch(
      rethrowAs(
        'photoUnreadable',
        'A photo could not be opened. If it is stored in your cloud, check your connection and try again.',
      ),
    );
}

export async function requestCameraAccess({ camera }: ServiceContext): Promise<void> {
  if (await camera.requestPermission()) return;
  throw new UserError('The camera permission is denied', {
    code: 'cameraDenied',
    userMessage:
      'Vialnote is not allowed to use the camera. Allow it in your phone’s settings, or add a photo or PDF instead.',
  });
}

export function takePhoto({ camera }: ServiceContext): Promise<PageImage> {
  return camera.takePhoto().catch(rethrowAs('cameraFailed', 'The photo was not taken. Try again.'));
}
