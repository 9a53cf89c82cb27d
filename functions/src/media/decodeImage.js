const HEIC_BRANDS = ['heic', 'heix', 'hevc', 'hevx', 'heim', 'heis', 'mif1', 'msf1'];
const RASTER_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];

/** Returns an upright sharp pipeline for an image file's bytes. Its output carries no metadata. */
export async function decodeImage(buffer) {
  // Loaded on demand, so that functions without image work start faster.
  const { default: sharp } = await import('sharp');

  // sharp's prebuilt libvips has no HEVC decoder.
  if (HEIC_BRANDS.includes(buffer.toString('latin1', 8, 12))) {
    const { default: decodeHeic } = await import('heic-decode');
    const { data, width, height } = await decodeHeic({ buffer });
    return sharp(data, { raw: { width, height, channels: 4 } });
  }

  const image = sharp(buffer, { autoOrient: true });
  const { format } = await image.metadata();
  if (!RASTER_FORMATS.includes(format)) throw new Error(`image format ${format} is not supported`);
  return image;
}
