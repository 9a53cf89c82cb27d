import { getRecordsById } from '../core/records.js';
import { isListedPost } from './listedPosts.js';

/** Stores the caller's first view of each post, with its source. An author's views do not count. */
export async function recordViews({ db }, caller, { views }) {
  const postViews = db.collection('postViews');
  const getViewId = (postId) => `${postId}_${caller.id}`;
  const postIds = [...new Set(views.map((view) => view.postId))];

  const existingViews = await getRecordsById(postViews, postIds.map(getViewId));
  const viewedPostIds = new Set(existingViews.map((view) => view.postId));
  const newPostIds = postIds.filter((postId) => !viewedPostIds.has(postId));
  const posts = await getRecordsById(db.collection('posts'), newPostIds);

  const batch = db.batch();
  for (const { id: postId, authorId } of posts.filter(isListedPost)) {
    if (authorId === caller.id || caller.hiddenUserIds.includes(authorId)) continue;
    const { source } = views.find((view) => view.postId === postId);
    batch.set(postViews.doc(getViewId(postId)), { postId, userId: caller.id, authorId, source });
  }
  await batch.commit();
}
