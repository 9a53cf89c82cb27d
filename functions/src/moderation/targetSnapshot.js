import { getRecord } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { getVisiblePost } from '../posts/postAccessService.js';

const EMPTY_SNAPSHOT = { contextText: null, postKind: null, imageKeys: [] };

export function getTargetPath({ targetType, targetId, parentId }) {
  return {
    post: `posts/${targetId}`,
    comment: `posts/${parentId}/comments/${targetId}`,
    user: `users/${targetId}`,
    message: `sessions/${parentId}/messages/${targetId}`,
  }[targetType];
}

/**
 * Returns a target's author and its content at this moment. `contextText` is the caption above a
 * comment, or the title of the session that a message or user was reported from. `authorId` is
 * null for a comment or message that an account deletion anonymised.
 */
export async function captureTarget(context, caller, target) {
  const document = await getRecord(context.db.doc(getTargetPath(target)));
  if (!document || document.deletedAt) throw createTargetRefusal(target);
  const capture = CAPTURE_BY_TARGET_TYPE[target.targetType];
  const { authorId, ...snapshot } = await capture(context, caller, target, document);
  return { authorId, snapshot: { ...EMPTY_SNAPSHOT, ...snapshot } };
}

const CAPTURE_BY_TARGET_TYPE = {
  async post(context, caller, { targetId }) {
    const { post } = await getVisiblePost(context, caller, targetId);
    return {
      authorId: post.authorId,
      text: post.caption,
      postKind: post.kind,
      imageKeys: post.media.map((item) => item.feedKey).filter(Boolean),
    };
  },

  async comment(context, caller, target, comment) {
    const { post, isLocked } = await getVisiblePost(context, caller, target.parentId);
    if (isLocked) throw createTargetRefusal(target);
    return { authorId: comment.authorId, text: comment.text, contextText: post.caption };
  },

  // A block does not prevent this report, or blocking first would shield an abuser.
  async user(context, _caller, { parentId }, user) {
    return {
      authorId: user.id,
      text: `${user.displayName} (@${user.handle})\n${user.bio}`.trim(),
      contextText: parentId ? await getSessionTitle(context, parentId) : null,
      imageKeys: user.avatarKey ? [user.avatarKey] : [],
    };
  },

  async message(context, _caller, { parentId }, message) {
    return {
      authorId: message.userId,
      text: message.text,
      contextText: await getSessionTitle(context, parentId),
    };
  },
};

async function getSessionTitle({ db }, sessionId) {
  return (await getRecord(db.doc(`sessions/${sessionId}`)))?.title ?? null;
}

function createTargetRefusal({ targetType, targetId }) {
  return createRefusal(
    'not-found',
    'target-not-found',
    `${targetType} ${targetId} is not available`,
  );
}
