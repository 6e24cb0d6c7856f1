import type { PageImage } from '@/domain/labImport/pageImage';

/** A stand-in page whose content is `label`, so that a test can tell pages apart in a request. */
export function buildPageImage(label: string): PageImage {
  return { base64: btoa(label), width: 1_414, height: 2_000 };
}
