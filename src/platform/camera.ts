import type { ComponentType } from 'react';

import type { PageImage } from '@/domain/labImport/pageImage';

export interface ViewfinderProps {
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  /** Prompts if the user has not decided yet. Resolves with whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** The rear camera's live picture. Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Needs a mounted `Viewfinder` that has called `onReady`. Leaves no file behind. */
  takePhoto(): Promise<PageImage>;
}
