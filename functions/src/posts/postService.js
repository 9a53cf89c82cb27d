import { getRecordWithExactCounts } from '../counts/foldedCounts.js';
import { createPostNotFoundRefusal } from './postAccessService.js';
import { assemblePostCards } from './postCards.js';

export async function getPost(context, caller, { postId }) {
  const post = await getRecordWithExactCounts(context, `posts/${postId}`);
  const [card] = post ? await assemblePostCards(context, caller, [post]) : [];
  if (!card) throw createPostNotFoundRefusal(postId);
  return card;
}
