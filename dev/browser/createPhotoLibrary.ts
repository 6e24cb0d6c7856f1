import { PAGE_LONG_EDGE } from '@/domain/labImport/pageImage';
import type { PhotoLibrary } from '@/platform/photoLibrary';

import { createDocumentPicker } from './createDocumentPicker';
import { drawPageImage } from './drawPageImage';

/** Opens the browser's file chooser for one image at a time. */
export function createPhotoLibrary(): PhotoLibrary {
  return {
    async pickPhotos() {
      const file = await createDocumentPicker().pickDocument(['image/*']);
      if (!file) return [];
      const image = new Image();
      image.src = file.uri;
      await image.decode().finally(file.discard);
      const scale = Math.min(1, PAGE_LONG_EDGE / Math.max(image.width, image.height));
      const size = { width: image.width * scale, height: image.height * scale };
      return [
        await drawPageImage(size, (canvas) =>
          canvas.drawImage(image, 0, 0, size.width, size.height),
        ),
      ];
    },
  };
}
