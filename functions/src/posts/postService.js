import { getRecordsById } from '../core/records.js';
import { createPostNotFoundRefusal } from './postAccessService.js';
import { assemblePostCards } from './postCards.js';

export async function getPost(context, caller, { postId }) {
  const posts = await getRecordsById(context.db.collection('posts'), [postId]);
  const [card] = await assemblePostCards(context, caller, posts);
  if (!card) throw createPostNotFoundRefusal(postId);
  return card;
}
