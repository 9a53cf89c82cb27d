import { clamp } from '../clamp';

// A crop is `{ x, y, width, height }` in fractions of the upright image. Null means the whole image.

export const FULL_CROP = { x: 0, y: 0, width: 1, height: 1 };
const MAX_ZOOM = 4;

/** Returns the largest centered crop of `aspect` (width / height) inside `bounds`, or null without one. */
export function createCenteredCrop(size, aspect, bounds = FULL_CROP) {
  if (!aspect || !size.width) return null;
  const boundsAspect = getCropAspect(size, bounds);
  const width = bounds.width * Math.min(1, aspect / boundsAspect);
  const height = bounds.height * Math.min(1, boundsAspect / aspect);
  return {
    x: bounds.x + (bounds.width - width) / 2,
    y: bounds.y + (bounds.height - height) / 2,
    width,
    height,
  };
}

export function getCropAspect(size, crop) {
  return (size.width * crop.width) / (size.height * crop.height);
}

/** Moves a crop by fractions of its own size, within the image. */
export function moveCrop(crop, deltaX, deltaY) {
  'worklet';
  return {
    width: crop.width,
    height: crop.height,
    x: clamp(crop.x + deltaX * crop.width, 0, 1 - crop.width),
    y: clamp(crop.y + deltaY * crop.height, 0, 1 - crop.height),
  };
}

/** Zooms about the crop's center. A `factor` above 1 zooms in. */
export function zoomCrop(crop, factor) {
  'worklet';
  const longestEdge = Math.max(crop.width, crop.height);
  const scale = clamp(longestEdge / factor, 1 / MAX_ZOOM, 1) / longestEdge;
  const width = Math.min(1, crop.width * scale);
  const height = Math.min(1, crop.height * scale);
  const x = crop.x + (crop.width - width) / 2;
  const y = crop.y + (crop.height - height) / 2;
  return moveCrop({ x, y, width, height }, 0, 0);
}
