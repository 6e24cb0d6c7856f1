/** A page as a JPEG without metadata. */
export interface PageImage {
  base64: string;
  width: number;
  height: number;
}

/** Pixels. Keeps 7 pt print on an A4 page legible, at a size that every provider accepts. */
export const PAGE_LONG_EDGE = 2_000;
export const THUMBNAIL_LONG_EDGE = 600;
export const PAGE_JPEG_QUALITY = 0.8;

export function toImageUri({ base64 }: PageImage): string {
  return `data:image/jpeg;base64,${base64}`;
}
