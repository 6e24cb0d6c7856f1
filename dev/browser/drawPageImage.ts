import { PAGE_JPEG_QUALITY, type PageImage } from '@/domain/labImport/pageImage';

/** Runs `draw` on a white canvas and encodes the result. */
export async function drawPageImage(
  size: { width: number; height: number },
  draw: (canvasContext: CanvasRenderingContext2D) => void | Promise<void>,
): Promise<PageImage> {
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(size.width);
  canvas.height = Math.round(size.height);
  const canvasContext = canvas.getContext('2d');
  if (!canvasContext) throw new Error('canvas.getContext("2d") returned null');
  canvasContext.fillStyle = 'white';
  canvasContext.fillRect(0, 0, canvas.width, canvas.height);
  await draw(canvasContext);
  const [, base64 = ''] = canvas.toDataURL('image/jpeg', PAGE_JPEG_QUALITY).split(',');
  return { base64, width: canvas.width, height: canvas.height };
}
