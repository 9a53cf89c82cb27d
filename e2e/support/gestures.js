const STEP_COUNT = 8;

export async function dragBy(page, locator, deltaX) {
  const { x, y } = await getCenter(locator);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y, { steps: STEP_COUNT });
  await page.mouse.up();
}

/** Spreads two touches from 60 px to 300 px apart. The page needs the `hasTouch` option. */
export async function pinchOut(page, locator) {
  const { x, y } = await getCenter(locator);
  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x, y: y + offset })),
    });

  await dispatchTouches('touchStart', [-30, 30]);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const offset = 30 + (120 * step) / STEP_COUNT;
    await dispatchTouches('touchMove', [-offset, offset]);
  }
  await dispatchTouches('touchEnd', []);
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
