import type { PageImage } from '@/domain/labImport/pageImage';

export interface PhotoLibrary {
  /** Opens the system's picker, which needs no permission. Empty when the user cancels. */
  pickPhotos(maxCount: number): Promise<PageImage[]>;
}
