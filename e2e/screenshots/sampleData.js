import { fixtures, getCallableUrl } from '../support/app.js';
import { createUniqueHandle } from '../support/signUp.js';

export const MODERATOR = { id: 'robin', role: 'moderator' };
export const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff';
export const RIGHT_TO_LEFT_NAME = 'عبد الرحمن بن محمد بن خلدون الحضرمي الإشبيلي';

/** Returns a creator with the longest handle, a right-to-left profile, the top price and large counts. */
export async function createExtremeCreator() {
  const creator = await fixtures.createUser({
    handle: `${createUniqueHandle()}_with_thirty_characters_in_all`.slice(0, 30),
    displayName: RIGHT_TO_LEFT_NAME,
    bio: 'مؤرخ ورحالة. أكتب عن المدن والناس.',
    subPriceCents: 9900,
  });
  await fixtures.updateDocument(`users/${creator.id}`, {
    followerCount: 12_345_678,
    subscriberCount: 98_765,
  });
  return creator;
}

/** Answers a paged callable with no items, for the staff lists that the seed fills for everyone. */
export function stubEmptyPage(page, callable) {
  return page.route(getCallableUrl(callable), (route) =>
    route.fulfill({ json: { result: { items: [], nextCursor: null } } }),
  );
}
