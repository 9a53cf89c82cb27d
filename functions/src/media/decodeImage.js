const HEIC_BRANDS = ['heic', 'heix', 'hevc', 'hevx', 'mif1', 'msf1'];
const RASTER_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];
const IMAGE_SIGNATURE_PATTERN =
  /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|II\*|MM.\*|.{4}ftypavif)/s;
// A HEIC is decoded whole, at 4 bytes a pixel. Phones write HEIC of up to 108 megapixels.
const MAX_HEIC_PIXEL_COUNT = 110_000_000;

/** Returns an upright sharp pipeline for an image file's bytes. Its output carries no metadata. */
export async function decodeImage(buffer) {
  // Loaded on demand, so that functions without image work start faster.
  const { default: sharp } = await import('sharp');

  // sharp's prebuilt libvips has no HEVC decoder.
  if (isHeic(buffer)) {
    const { data, width, height } = await decodeHeic(buffer);
    return sharp(data, { raw: { width, height, channels: 4 } });
  }

  // Some phones write JPEGs that decode correctly but with a warning.
  const image = sharp(buffer, { autoOrient: true, failOn: 'error' });
  const { format } = await image.metadata();
  if (!RASTER_FORMATS.includes(format)) throw new Error(`image format ${format} is not supported`);
  return image;
}

/** @param {Buffer} header At least the first 12 bytes of a file. */
export function hasImageSignature(header) {
  return isHeic(header) || IMAGE_SIGNATURE_PATTERN.test(header.toString('latin1', 0, 12));
}

function isHeic(buffer) {
  return HEIC_BRANDS.includes(buffer.toString('latin1', 8, 12));
}

async function decodeHeic(buffer) {
  const { default: heicDecoder } = await import('heic-decode');
  const images = await heicDecoder.all({ buffer });
  try {
    const [{ width, height, decode }] = images;
    if (width * height > MAX_HEIC_PIXEL_COUNT) {
      throw new Error(`HEIC of ${width}x${height} exceeds ${MAX_HEIC_PIXEL_COUNT} pixels`);
    }
    return await decode();
  } finally {
    images.dispose();
  }
}
