import { deleteMatches, drainQuery } from '../core/drainQuery.js';

export async function deletePostReach({ db }, { postId }) {
  await deleteMatches(db.collection('postViews').where('postId', '==', postId));
  await deleteMatches(db.collection('postEngagements').where('postId', '==', postId));
}

export async function deleteUserReach({ db, events }, { userId }) {
  const views = db.collection('postViews');
  const engagements = db.collection('postEngagements');
  await deleteMatches(views.where('authorId', '==', userId));
  await deleteMatches(views.where('userId', '==', userId));
  await deleteMatches(engagements.where('authorId', '==', userId));
  await drainQuery(engagements.where('userId', '==', userId), (batch, engagement) => {
    batch.delete(engagement.ref);
    events.add(batch, 'engagementDeleted', { postId: engagement.get('postId') });
  });
}
