import { createCenteredCrop, FULL_CROP, moveCrop, zoomCrop } from '../crop';

const landscape = { width: 400, height: 200 };

test('a square crop of a landscape photo is centered', () => {
  expect(createCenteredCrop(landscape, 1)).toEqual({ x: 0.25, y: 0, width: 0.5, height: 1 });
});

test('a photo of unknown size is not cropped', () => {
  expect(createCenteredCrop({ width: 0, height: 0 }, 1)).toBeNull();
});

test('a crop cannot be moved off the photo', () => {
  expect(moveCrop(createCenteredCrop(landscape, 1), 9, -9)).toMatchObject({ x: 0.5, y: 0 });
});

test('zooming in keeps the center and the shape', () => {
  expect(zoomCrop(createCenteredCrop(landscape, 1), 2)).toEqual({
    x: 0.375,
    y: 0.25,
    width: 0.25,
    height: 0.5,
  });
});

test('zooming out stops at the whole photo', () => {
  expect(zoomCrop({ x: 0.5, y: 0.5, width: 0.5, height: 0.5 }, 0.1)).toEqual(FULL_CROP);
});

test('zooming in stops at four times', () => {
  expect(zoomCrop(FULL_CROP, 100).width).toBe(0.25);
});
