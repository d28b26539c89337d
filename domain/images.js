export const MAX_IMAGE_SIDE_PX = 1600;
export const JPEG_QUALITY = 0.8;

/** The one side to constrain so that an image fits, or null for an image that already fits. */
export function getResizeTarget({ width, height }) {
  if (Math.max(width, height) <= MAX_IMAGE_SIDE_PX) return null;
  return width >= height ? { width: MAX_IMAGE_SIDE_PX } : { height: MAX_IMAGE_SIDE_PX };
}
