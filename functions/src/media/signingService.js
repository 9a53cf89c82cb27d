import { getRecordsById } from '../core/records.js';
import { getPostAccessLevels } from '../posts/postAccessService.js';
import { createMediaLink } from './mediaLink.js';

/** Returns a link for each key that the caller may read, and omits the others. */
export async function signMediaKeys(context, caller, { keys }) {
  const postIds = new Set(keys.filter((key) => key.startsWith('posts/')).map(getOwnerId));
  const posts = await getRecordsById(context.db.collection('posts'), [...postIds]);
  const accessLevels = await getPostAccessLevels(context, caller, posts);
  const unlockedKeys = posts
    .filter((post) => accessLevels.get(post.id) === 'full')
    .flatMap((post) => post.mediaKeys);

  const isReadable = (key) =>
    key.startsWith('avatars/')
      ? !caller.hiddenUserIds.includes(getOwnerId(key))
      : unlockedKeys.includes(key);
  return {
    links: await Promise.all(keys.filter(isReadable).map((key) => createMediaLink(context, key))),
  };
}

/** Keys are `avatars/{userId}/{name}` and `posts/{postId}/{name}`. */
function getOwnerId(key) {
  return key.split('/')[1];
}
