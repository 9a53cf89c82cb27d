import { navigate, signInAs } from './app.js';
import { takeScreenshots } from './screenshot.js';

const LISTEN_URL_PATTERN = /Firestore\/Listen\/channel/;

/**
 * Signs in on a signed-out `page`, and captures the loading, error and offline states of a screen
 * whose data comes from a Firestore listener.
 * @param {string} options.collectionName A listen request for it is first left pending, then
 *   renamed so that the rules deny it.
 */
export async function takeListenerStateScreenshots(page, name, options) {
  const { user, route, params, collectionName } = options;
  let releaseRequests;
  const release = new Promise((resolve) => {
    releaseRequests = resolve;
  });
  await page.route(LISTEN_URL_PATTERN, async (request) => {
    const postData = request.request().postData();
    if (postData?.includes(collectionName)) await release;
    await request.continue({ postData: postData?.replaceAll(collectionName, 'denied') });
  });
  await signInAs(page, user);
  await navigate(page, route, params);
  await page.getByLabel('Loading').last().waitFor();
  await takeScreenshots(page, `${name}-loading`);

  releaseRequests();
  await page.getByText('That didn’t load').last().waitFor();
  await takeScreenshots(page, `${name}-error`);

  await page.context().setOffline(true);
  await page.getByText('Not available offline').last().waitFor();
  await takeScreenshots(page, `${name}-offline`);
}
