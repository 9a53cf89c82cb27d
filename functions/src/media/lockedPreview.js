const PREVIEW_SIZE_PX = 32;
const GRADIENT_RGB_PIXELS = [222, 31, 90, 255, 92, 138, 48, 22, 36, 255, 193, 90];

/** Returns the only image that a non-subscriber receives: an inline JPEG of at most 32 px. */
export async function renderLockedPreview(image) {
  const jpeg = await image
    .resize(PREVIEW_SIZE_PX, PREVIEW_SIZE_PX, { fit: 'inside' })
    .blur(1)
    .jpeg()
    .toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

/** Returns the preview of a post that has no picture. */
export async function renderGradientPreview() {
  const { default: sharp } = await import('sharp');
  const raw = { width: 2, height: 2, channels: 3 };
  return renderLockedPreview(sharp(Buffer.from(GRADIENT_RGB_PIXELS), { raw }));
}
