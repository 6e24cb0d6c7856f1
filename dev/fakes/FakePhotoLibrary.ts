import type { PhotoLibrary } from '@/platform/photoLibrary';

import { buildPageImage } from './buildPageImage';

/** Returns the queued photos. With none queued, the user cancels. */
export class FakePhotoLibrary implements PhotoLibrary {
  private queuedLabels: string[] = [];

  queuePhotos(...labels: string[]) {
    this.queuedLabels = labels;
  }

  async pickPhotos(maxCount: number) {
    return this.queuedLabels.splice(0).slice(0, maxCount).map(buildPageImage);
  }
}
