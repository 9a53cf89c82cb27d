import { createHiddenWordFilter } from '../comments/commentAccess.js';
import { getRecord, getRecordsById } from '../core/records.js';
import { findFolloweeIds } from '../follows/followQueries.js';
import { createMediaLink } from '../media/mediaLink.js';
import { canAccessPost } from '../posts/canAccessPost.js';
import { getUserSummaries } from '../profiles/userSummary.js';

const SHOWN_ACTOR_COUNT = 2;

/** Each returns the fields of its type, or null when the notification's subject is gone. */
const DETAIL_BUILDERS = {
  follow: ({ actorIds: [userId] }, { followeeIds }) => ({
    isFollowing: followeeIds.has(userId),
    target: { route: 'Profile', params: { userId } },
  }),
  subscriber: ({ actorIds: [userId] }) => ({
    target: { route: 'Profile', params: { userId } },
  }),
  love({ postId }, { posts }) {
    const post = findById(posts, postId);
    if (!post) return null;
    return { post, target: { route: 'PostDetail', params: { postId } } };
  },
  comment({ postId, commentId }, { posts, comments }) {
    const post = findById(posts, postId);
    const comment = findById(comments, commentId);
    if (!post || !comment) return null;
    return { post, body: comment.text, target: { route: 'Comments', params: { postId } } };
  },
  live({ sessionId, actorIds: [userId] }, { sessions }) {
    const session = findById(sessions, sessionId);
    if (!session) return null;
    const isLive = session.state === 'live';
    const target = isLive
      ? { route: 'Session', params: { sessionId } }
      : { route: 'Profile', params: { userId } };
    return { isLive, body: session.title, target };
  },
};

/**
 * Joins notification records with the current users, posts, comments and sessions that they name.
 * A notification is dropped when its subject is gone, or when all its actors are blocked or deleted.
 */
export async function assembleNotificationItems(context, recipient, notifications) {
  const collectIds = (field) => [
    ...new Set(notifications.flatMap((record) => record[field] ?? [])),
  ];
  const followerIds = notifications
    .filter(({ type }) => type === 'follow')
    .flatMap(({ actorIds }) => actorIds);
  const [users, posts, sessions, comments, followeeIds] = await Promise.all([
    getUserSummaries(context, recipient, collectIds('actorIds')),
    getPostSummaries(context, recipient, collectIds('postId')),
    getRecordsById(context.db.collection('sessions'), collectIds('sessionId')),
    getVisibleComments(context, recipient, notifications),
    findFolloweeIds(context, recipient, followerIds),
  ]);
  const subjects = { users, posts, sessions, comments, followeeIds };
  return notifications.map((notification) => createItem(notification, subjects)).filter(Boolean);
}

function createItem(notification, subjects) {
  const { id, type, isRead, createdAt, actorIds, title, body, target } = notification;
  const commonFields = { id, type, isRead, createdAt };
  const buildDetails = DETAIL_BUILDERS[type];
  if (!buildDetails) return { ...commonFields, actors: [], title, body, target };

  const actors = actorIds.map((actorId) => findById(subjects.users, actorId)).filter(Boolean);
  const details = actors.length > 0 && buildDetails(notification, subjects);
  if (!details) return null;
  return {
    ...commonFields,
    ...details,
    actors: actors.slice(0, SHOWN_ACTOR_COUNT),
    actorCount: actors.length + (notification.otherActorCount ?? 0),
  };
}

async function getPostSummaries(context, recipient, postIds) {
  const posts = await getRecordsById(context.db.collection('posts'), postIds);
  const now = context.clock.now();
  return Promise.all(
    posts
      .filter((post) => canAccessPost({ post, caller: recipient, now }) === 'full')
      .map(async ({ id, kind, access, media }) => ({
        id,
        kind,
        access,
        thumbnail: await createMediaLink(context, media[0]?.feedKey),
      })),
  );
}

async function getVisibleComments(context, recipient, notifications) {
  const commentRefs = notifications
    .filter(({ type }) => type === 'comment')
    .map(({ postId, commentId }) => context.db.doc(`posts/${postId}/comments/${commentId}`));
  if (commentRefs.length === 0) return [];

  const [hasHiddenWord, ...comments] = await Promise.all([
    createHiddenWordFilter(context, recipient.id),
    ...commentRefs.map(getRecord),
  ]);
  return comments.filter((comment) => comment && !hasHiddenWord(comment));
}

function findById(records, id) {
  return records.find((record) => record.id === id);
}
