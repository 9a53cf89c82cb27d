import { queryRecordsIn } from '../core/records.js';
import { createMediaLink } from '../media/mediaLink.js';
import { createUserSummary } from '../profiles/userSummary.js';
import { getPostAccessLevels } from './postAccessService.js';

/** Turns post records into what every list and Post Detail return. Hidden posts are dropped. */
export async function assemblePostCards(context, caller, posts) {
  const { db } = context;
  const [accessLevels, lovedPostIds, savedPostIds] = await Promise.all([
    getPostAccessLevels(context, caller, posts),
    findPostIds(db.collection('loves').where('fromUserId', '==', caller.id), posts),
    findPostIds(db.collection(`users/${caller.id}/savedPosts`), posts),
  ]);

  return Promise.all(
    posts
      .filter((post) => accessLevels.get(post.id) !== 'none')
      .map((post) =>
        createPostCard(context, post, {
          isLocked: accessLevels.get(post.id) === 'preview',
          isLoved: lovedPostIds.has(post.id),
          isSaved: savedPostIds.has(post.id),
          isOwn: post.authorId === caller.id,
        }),
      ),
  );
}

/** Returns the ids of the `posts` that a document of `query` names in its `postId`. */
async function findPostIds(query, posts) {
  const postIds = posts.map((post) => post.id);
  return new Set((await queryRecordsIn(query, 'postId', postIds)).map(({ postId }) => postId));
}

/** Lists its fields one by one, so that a new field of a post is private until it is added here. */
async function createPostCard(context, post, viewerState) {
  const readableMedia = viewerState.isLocked ? [] : post.media;
  return {
    id: post.id,
    author: await createUserSummary(context, post.author),
    kind: post.kind,
    access: post.access,
    status: post.status,
    caption: post.caption,
    hashtags: post.hashtags,
    durationSec: post.durationSec,
    aspectRatio: post.aspectRatio,
    preview: post.preview,
    mediaCount: post.media.length,
    media: await Promise.all(readableMedia.map((item) => signMediaItem(context, item))),
    loveCount: post.loveCount,
    commentCount: post.commentCount,
    areCommentsEnabled: post.areCommentsEnabled,
    publishedAt: post.publishedAt,
    expiresAt: post.expiresAt,
    ...viewerState,
  };
}

async function signMediaItem(context, { fullKey, feedKey, posterKey, ...item }) {
  const [full, feed, poster] = await Promise.all(
    [fullKey, feedKey, posterKey].map((key) => createMediaLink(context, key)),
  );
  return { ...item, full, feed, poster };
}
