import { hasEntitlement } from '../../common/entitlement.js';

/**
 * The only access check for posts.
 * @param {boolean} [request.isUnderReview] The caller is a moderator opening a report on this post.
 * @returns {'full' | 'preview' | 'none'} `preview` allows the caption, counts and locked preview only.
 */
export function canAccessPost({ post, caller, subscription, now, isUnderReview = false }) {
  if (isUnderReview && caller.isModerator) return 'full';
  if (post.status === 'removed') return 'none';
  if (post.expiresAt && now >= post.expiresAt) return 'none';
  if (post.authorId === caller.id) return 'full';
  if (post.status !== 'published') return 'none';
  if (caller.hiddenUserIds.includes(post.authorId)) return 'none';
  if (post.access === 'free') return 'full';

  const entitlement = { viewerId: caller.id, creatorId: post.authorId, subscription, now };
  return hasEntitlement(entitlement) ? 'full' : 'preview';
}
