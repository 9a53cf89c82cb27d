import { createPostNotFoundRefusal, getVisiblePost } from '../posts/postAccessService.js';
import { sendLoves } from './sendLoves.js';

/** Spends one credit on a post. The love's id allows one love per post and viewer. */
export async function lovePost(context, caller, { postId }) {
  const { post } = await getVisiblePost(context, caller, postId);
  if (post.status !== 'published') throw createPostNotFoundRefusal(postId);

  const toUserId = post.authorId;
  const love = { id: `${postId}_${caller.id}`, toUserId, count: 1, target: { postId } };
  return sendLoves(context, caller, love, (batch) => {
    context.events.add(batch, 'postLoved', { postId, fromUserId: caller.id, toUserId });
  });
}
