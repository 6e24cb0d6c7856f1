import { useEffect } from 'react';

import type { Camera, ViewfinderProps } from '@/platform/camera';

import { buildPageImage } from './buildPageImage';

function FakeViewfinder({ onReady }: ViewfinderProps) {
  useEffect(() => onReady(), [onReady]);
  return null;
}

export class FakeCamera implements Camera {
  isPermissionGranted = true;
  readonly Viewfinder = FakeViewfinder;
  private photoCount = 0;

  async requestPermission() {
    return this.isPermissionGranted;
  }

  async takePhoto() {
    if (!this.isPermissionGranted) throw new Error('takePhoto needs the camera permission');
    this.photoCount += 1;
    return buildPageImage(`camera photo ${this.photoCount}`);
  }
}
