import { randomUUID } from 'node:crypto';
import { createPostId } from '../../functions/common/postId.js';
import { DAY_MS } from '../../functions/common/time.js';
import { callAs, clock, fixtures } from '../support/backend.js';

/** Every text that the owner writes contains this, so one search finds any of them. */
export const OWNER_MARKER = 'zanzibar';
export const POST_DETAILS = { caption: OWNER_MARKER, access: 'free', areCommentsEnabled: true };

/** Creates an owner who has one of everything that an account can hold, and a peer they interact with. */
export async function createAccountScenario() {
  const [owner, peer, moderator] = await Promise.all([
    fixtures.createUser({
      handle: `${OWNER_MARKER}_handle`,
      displayName: `${OWNER_MARKER} name`,
      bio: `${OWNER_MARKER} bio`,
      avatarPhoto: 'cat',
      subPriceCents: 499,
    }),
    fixtures.createUser({ subPriceCents: 299, credits: 5 }),
    fixtures.createUser({ role: 'moderator' }),
  ]);
  const content = await createContent(owner, peer);
  const money = await createPayments(owner, peer, content);
  const moderation = await createModerationRecords(owner, peer, moderator);
  return { owner, peer, moderator, ...content, ...money, ...moderation };
}

async function createContent(owner, peer) {
  const caption = `${OWNER_MARKER} caption #travel`;
  const post = await fixtures.createPublishedPost({ author: owner, caption });
  const peerPost = await fixtures.createPublishedPost({ author: peer });
  await fixtures.createPublishedPost({ author: owner, kind: 'story', caption });
  const comment = await fixtures.createComment(owner, post.id, `${OWNER_MARKER} comment`);

  const upload = { postId: createPostId(owner.id, randomUUID()), attemptId: randomUUID() };
  const files = [{ mediaType: 'image', sizeBytes: 1000 }];
  await callAs(owner, 'startUpload', { ...upload, kind: 'image', details: POST_DETAILS, files });

  const sessionOptions = { host: owner, title: `${OWNER_MARKER} session` };
  const scheduledAt = clock.now() + DAY_MS;
  const scheduledSession = await fixtures.scheduleSession({ ...sessionOptions, scheduledAt });
  const session = await fixtures.startSession(sessionOptions);
  await fixtures.joinSession(peer, session.id);
  return { post, peerPost, comment, upload, session, scheduledSession };
}

async function createPayments(owner, peer, { post, peerPost }) {
  const purchase = await fixtures.buyLovePack(owner);
  await fixtures.buySubscription(owner, peer.id);
  await fixtures.buySubscription(peer, owner.id);
  await fixtures.call(owner, 'lovePost', { postId: peerPost.id });
  await fixtures.call(peer, 'lovePost', { postId: post.id });
  const payout = await fixtures.requestPayout(owner, { isFinal: true });
  return { purchase, payout };
}

async function createModerationRecords(owner, peer, moderator) {
  const removedPost = await fixtures.createPublishedPost({ author: owner, caption: OWNER_MARKER });
  const target = { targetType: 'post', targetId: removedPost.id };
  const { id: caseId } = await fixtures.createReport(peer, target);
  return { caseId, sanctionId: await fixtures.applySanction(moderator, caseId, 'removal') };
}
