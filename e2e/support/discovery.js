import { fixtures, getCallableUrl } from './app.js';
import { createUniqueHandle } from './signUp.js';

/** Returns a new viewer who follows the new author of one post. */
export async function createFollowedPost({ credits = 5, ...postOptions } = {}) {
  const author = await fixtures.createUser({ subPriceCents: 499 });
  const viewer = await fixtures.createUser({ credits });
  const caption = `Caption ${createUniqueHandle()}`;
  const post = await fixtures.createPublishedPost({ author, caption, ...postOptions });
  await fixtures.followUser(viewer, author.id);
  return { author, viewer, post };
}

/** Leaves requests to a callable unanswered until the returned function is called. */
export async function suspendCallable(page, name) {
  let resumeRequests;
  const resumed = new Promise((resolve) => {
    resumeRequests = resolve;
  });
  await page.route(getCallableUrl(name), (request) => resumed.then(() => request.continue()));
  return resumeRequests;
}

/** Waits until the app has written `text` to its offline storage. */
export function waitUntilStored(page, text) {
  return page.waitForFunction(
    (expected) => Object.values(localStorage).some((value) => value.includes(expected)),
    text,
  );
}
