const PREVIEW_SIZE_PX = 32;

/** Returns the only image that a non-subscriber receives: an inline JPEG of at most 32 px. */
export async function renderLockedPreview(image) {
  const jpeg = await image
    .resize(PREVIEW_SIZE_PX, PREVIEW_SIZE_PX, { fit: 'inside' })
    .blur(1)
    .jpeg()
    .toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}
