import sharp from 'sharp';
import {
  createSplitImage,
  generatePhoto,
  getColorAt,
  HEIC_PATH,
  writeTemporaryFile,
} from '../../../../test/support/mediaFiles.js';
import { processFile } from './processFile.js';

describe('a 4032x3024 JPEG with EXIF orientation 6 and GPS tags', () => {
  let photoPath;
  let result;

  beforeAll(async () => {
    const jpeg = await createSplitImage(4032, 3024)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 27/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    photoPath = await writeTemporaryFile('IMG_0002.JPG', jpeg);
    result = await processFile('image', photoPath);
  });

  test('is upright in every served file', async () => {
    const topColors = await Promise.all(
      result.servedPaths.map((file) => getColorAt(file, 0.9, 0.1)),
    );

    expect(result.item).toMatchObject({ width: 1920, height: 2560 });
    expect(topColors).toEqual(['red', 'red']);
  });

  test('has no EXIF data in any served file', async () => {
    const metadata = await Promise.all(result.servedPaths.map((file) => sharp(file).metadata()));

    expect((await sharp(photoPath).metadata()).exif).toBeDefined();
    expect(metadata.map(({ exif }) => exif)).toEqual([undefined, undefined]);
  });

  test('has a feed size of 1080 px', async () => {
    expect(await sharp(result.feedPath).metadata()).toMatchObject({ width: 1080, height: 1440 });
  });

  test('has a locked preview of at most 32 px', async () => {
    const preview = Buffer.from(result.preview.split(',')[1], 'base64');

    expect(await sharp(preview).metadata()).toMatchObject({ width: 24, height: 32 });
  });

  test('is cropped in upright coordinates', async () => {
    const crop = { x: 0, y: 0.5, width: 1, height: 0.5 };

    const { fullPath } = await processFile('image', photoPath, { crop });

    expect(await getColorAt(fullPath, 0.1, 0.1)).toBe('blue');
  });
});

test('a HEIC photo is served as JPEG', async () => {
  const { fullPath } = await processFile('image', HEIC_PATH);

  expect(await sharp(fullPath).metadata()).toMatchObject({ format: 'jpeg', width: 64, height: 96 });
});

test('a HEIC photo can be cropped', async () => {
  const { item } = await processFile('image', HEIC_PATH, {
    crop: { x: 0, y: 0, width: 1, height: 0.5 },
  });

  expect(item).toMatchObject({ width: 64, height: 48 });
});

test('transparent areas of a PNG become white', async () => {
  const create = { width: 40, height: 40, channels: 4, background: '#00000000' };
  const pngPath = await writeTemporaryFile('logo.png', await sharp({ create }).png().toBuffer());

  const { fullPath } = await processFile('image', pngPath);

  expect(await getColorAt(fullPath)).toBe('rgb(255, 255, 255)');
});

test('a WebP image is accepted', async () => {
  const webpPath = await writeTemporaryFile(
    'a.webp',
    await createSplitImage(80, 40).webp().toBuffer(),
  );

  expect((await processFile('image', webpPath)).item).toMatchObject({ width: 80, height: 40 });
});

test('a crop that overhangs the edge is moved inside the image', async () => {
  const crop = { x: 0.6, y: 0, width: 0.5, height: 1 };

  expect((await processFile('image', await generatePhoto(), { crop })).item.width).toBe(200);
});

test.each([
  ['text', 'not a photo'],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('a %s file named photo.jpg is unreadable', async (_description, content) => {
  const filePath = await writeTemporaryFile('photo.jpg', content);

  await expect(processFile('image', filePath)).rejects.toMatchObject({ reason: 'file-unreadable' });
});
