import { incrementCommentCount } from '../comments/commentCount.js';
import { removeComment } from '../comments/removeComment.js';
import { createRefusal } from '../core/refusal.js';
import { endSession } from '../live/endSession.js';
import { findLiveSession } from '../live/sessionRefs.js';
import { addSuspension } from './suspension.js';

/**
 * Returns what a sanction does. `apply` runs in the sanction's commit and returns fields for it,
 * including the `previousData` that `enforce` and `reverse` receive. It returns nothing when the
 * author has already deleted the target, so that a reversal does not bring that back.
 */
export function getSanctionEffect({ type, targetType }) {
  if (type === 'suspension') return suspension;
  if (type === 'sessionEnd') return sessionEnd;
  return {
    post: postRemoval,
    comment: commentRemoval,
    user: profileRemoval,
    message: messageRemoval,
  }[targetType];
}

const postRemoval = {
  async apply({ db, events }, transaction, { targetPath, targetId: postId, authorId }) {
    const post = await transaction.get(db.doc(targetPath));
    if (post.get('status') !== 'published') return undefined;
    transaction.update(post.ref, { status: 'removed' });
    const hashtags = post.get('hashtags');
    events.add(transaction, 'postUnpublished', { postId, authorId, hashtags, cause: 'removed' });
    return { previousData: { status: 'published' } };
  },
  async reverse(
    { db, events },
    transaction,
    { targetPath, targetId: postId, authorId },
    previousData,
  ) {
    const post = await transaction.get(db.doc(targetPath));
    if (!post.exists) return;
    transaction.update(post.ref, previousData);
    events.add(transaction, 'postPublished', { postId, authorId, isRestored: true });
  },
};

const commentRemoval = {
  async apply({ db }, transaction, { targetPath }) {
    const comment = await transaction.get(db.doc(targetPath));
    return comment.exists ? { previousData: comment.data() } : undefined;
  },
  enforce(context, { parentId, targetId }) {
    return removeComment(context, { postId: parentId, commentId: targetId });
  },
  async reverse(context, transaction, moderationCase, previousData) {
    const { parentId: postId, targetId: commentId } = moderationCase;
    const isRecreated = await recreateDocument(context, transaction, moderationCase, previousData);
    if (isRecreated) incrementCommentCount(context, transaction, { postId, commentId }, 1);
  },
};

const messageRemoval = {
  async apply({ db }, transaction, { targetPath }) {
    const message = await transaction.get(db.doc(targetPath));
    if (!message.exists) return undefined;
    transaction.delete(message.ref);
    return { previousData: message.data() };
  },
  reverse: recreateDocument,
};

const profileRemoval = {
  async apply({ db }, transaction, { targetPath }) {
    const user = await transaction.get(db.doc(targetPath));
    const { handle, displayName, bio, avatarKey } = user.data();
    transaction.update(user.ref, { displayName: handle, bio: '', avatarKey: null });
    return { previousData: { displayName, bio, avatarKey } };
  },
  async enforce({ objectStorage }, _moderationCase, { avatarKey }) {
    if (avatarKey) await objectStorage.remove(avatarKey);
  },
  // A field that the user has filled in since is kept.
  async reverse({ db }, transaction, { targetPath }, previousData) {
    const user = await transaction.get(db.doc(targetPath));
    const { handle, displayName, bio } = user.data();
    transaction.update(user.ref, {
      displayName: displayName === handle ? previousData.displayName : displayName,
      bio: bio || previousData.bio,
    });
  },
};

const suspension = {
  apply(context, transaction, { authorId }) {
    addSuspension(context, transaction, authorId);
    return { previousData: { suspendedAt: null } };
  },
  async reverse({ db }, transaction, { authorId }, previousData) {
    const activeSuspensions = await transaction.get(
      db
        .collection('sanctions')
        .where('userId', '==', authorId)
        .where('type', '==', 'suspension')
        .where('state', '==', 'active'),
    );
    if (activeSuspensions.size > 1) return;
    transaction.update(db.doc(`privateUserData/${authorId}`), previousData);
  },
};

const sessionEnd = {
  // Read outside the transaction, because a lock on the session would stall its viewers.
  async apply({ db }, _transaction, { authorId }) {
    const session = await findLiveSession(db, authorId);
    if (!session) {
      throw createRefusal('failed-precondition', 'host-not-live', `user ${authorId} is not live`);
    }
    return { excerpt: session.title, previousData: { sessionId: session.id } };
  },
  enforce(context, _moderationCase, { sessionId }) {
    return endSession(context, sessionId, 'removed');
  },
};

/** Returns false when the document exists, or its post or session does not. */
async function recreateDocument({ db }, transaction, { targetPath }, data) {
  const reference = db.doc(targetPath);
  const [document, parent] = await transaction.getAll(reference, reference.parent.parent);
  if (document.exists || !parent.exists) return false;
  transaction.create(reference, data);
  return true;
}
