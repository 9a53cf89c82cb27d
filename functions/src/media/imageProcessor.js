import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { decodeImage } from './decodeImage.js';
import { renderLockedPreview } from './lockedPreview.js';
import { MediaError } from './MediaError.js';

const FULL_SIZE = { width: 2560, height: 2560 };
const FEED_SIZE = { width: 1080, height: 1920 };
const FULL_QUALITY = 85;
const FEED_QUALITY = 78;

/** @param {{ read: () => Promise<Buffer>, crop?: object, altText?: string }[]} files */
export async function processImages(files, directory) {
  const media = [];
  const previews = [];
  for (const [index, { read, crop, altText }] of files.entries()) {
    const suffix = index === 0 ? '' : `-${index + 1}`;
    const names = { fullName: `media${suffix}.jpg`, feedName: `feed${suffix}.jpg` };
    const { preview, ...size } = await renderImage(await read(), { ...names, crop, directory });
    media.push({ type: 'image', ...size, ...names, ...(altText && { altText }) });
    previews.push(preview);
  }
  return { media, preview: previews[0], durationSec: null };
}

/** Writes a video frame or an audio cover in both sizes. */
export async function renderPoster(buffer, directory) {
  const [posterName, feedName] = ['poster.jpg', 'feed.jpg'];
  const rendering = await renderImage(buffer, { fullName: posterName, feedName, directory });
  return { ...rendering, posterName, feedName };
}

async function renderImage(buffer, { crop, fullName, feedName, directory }) {
  const { data, info } = await renderFullSize(buffer, crop);
  await writeFile(path.join(directory, fullName), data);

  const fullImage = await decodeImage(data);
  await shrinkToFit(fullImage.clone(), FEED_SIZE)
    .jpeg({ quality: FEED_QUALITY, progressive: true })
    .toFile(path.join(directory, feedName));
  return { width: info.width, height: info.height, preview: await renderLockedPreview(fullImage) };
}

async function renderFullSize(buffer, crop) {
  try {
    const image = await decodeImage(buffer);
    if (crop) image.extract(toPixelRegion(crop, (await image.metadata()).autoOrient));
    return await shrinkToFit(image, FULL_SIZE)
      .flatten({ background: 'white' })
      .jpeg({ quality: FULL_QUALITY })
      .toBuffer({ resolveWithObject: true });
  } catch (error) {
    throw new MediaError('file-unreadable', `the file is not a readable image: ${error.message}`);
  }
}

function shrinkToFit(image, size) {
  return image.resize({ ...size, fit: 'inside', withoutEnlargement: true });
}

/** @param crop `{ x, y, width, height }` as fractions of the upright image. */
function toPixelRegion(crop, size) {
  const width = Math.max(1, Math.round(crop.width * size.width));
  const height = Math.max(1, Math.round(crop.height * size.height));
  return {
    width,
    height,
    left: Math.min(Math.round(crop.x * size.width), size.width - width),
    top: Math.min(Math.round(crop.y * size.height), size.height - height),
  };
}
