import { CHAT_WINDOW_SIZE } from '../../common/liveSessions.js';
import { deleteMatches } from '../core/drainQuery.js';
import { getRecord, toRecord } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { ejectMember } from './membership.js';
import { getDepartureFields, ROLE_ACTIONS } from './memberTransitions.js';
import { pruneRelayResources } from './relayResources.js';
import { assertLive, assertPresent, getOwnSession } from './sessionAccess.js';
import { scheduleRecount } from './sessionCounts.js';
import { getSentSignalsQuery, getSessionRefs } from './sessionRefs.js';

const ACTION_HANDLERS = {
  ...Object.fromEntries(Object.keys(ROLE_ACTIONS).map((action) => [action, applyRoleAction])),
  muteChat: (context, target) => setMemberChatMuted(context, target, true),
  unmuteChat: (context, target) => setMemberChatMuted(context, target, false),
  remove: (context, { session, member }) =>
    ejectMember(context, { sessionId: session.id, userId: member.id, status: 'removed' }),
  block: blockMember,
};

export const HOST_ACTIONS = Object.keys(ACTION_HANDLERS);

/** Applies one of HOST_ACTIONS to a user who is or was in the caller's session. */
export async function moderateMember(context, caller, { sessionId, userId, action }) {
  const [session, member] = await Promise.all([
    getOwnSession(context, caller, sessionId),
    getRecord(getSessionRefs(context.db, sessionId).members.doc(userId)),
  ]);
  assertLive(session);
  if (!member || userId === caller.id) {
    const message = `userId ${userId} is not a viewer of session ${sessionId}`;
    throw createRefusal('not-found', 'not-in-session', message);
  }
  await ACTION_HANDLERS[action](context, { session, member, action });
}

export async function setSessionChatMuted(context, caller, { sessionId, isChatMuted }) {
  assertLive(await getOwnSession(context, caller, sessionId));
  await getSessionRefs(context.db, sessionId).session.update({ isChatMuted });
}

async function applyRoleAction(context, { session, member, action }) {
  if (session.type !== 'audio') {
    const message = `action ${action} requires type audio, received ${session.type}`;
    throw createRefusal('failed-precondition', 'audio-room-only', message);
  }
  const { role, fields } = ROLE_ACTIONS[action];
  const memberRef = getSessionRefs(context.db, session.id).members.doc(member.id);
  await context.db.runTransaction(async (transaction) => {
    const currentMember = toRecord(await transaction.get(memberRef));
    assertPresent(currentMember, member.id);
    if (currentMember.role === role) transaction.update(memberRef, fields);
  });
  await pruneRelayResources(context, session.id, member.id);
}

async function setMemberChatMuted({ db }, { session, member }, isChatMuted) {
  await getSessionRefs(db, session.id).members.doc(member.id).update({ isChatMuted });
}

async function blockMember(context, { session, member }) {
  const { db, clock } = context;
  const refs = getSessionRefs(db, session.id);
  const block = { sessionId: session.id, userId: member.id, createdAt: new Date(clock.now()) };
  await db
    .batch()
    .set(refs.blocks.doc(member.id), block)
    .update(refs.members.doc(member.id), getDepartureFields(member, 'blocked'))
    .delete(refs.heartbeats.doc(member.id))
    .commit();
  await Promise.all([
    pruneRelayResources(context, session.id, member.id),
    hideRecentMessages(refs, member.id),
    deleteMatches(getSentSignalsQuery(refs, member.id)),
    scheduleRecount(context, session.id),
  ]);
}

/** The text stays stored, so that a message can still be reported after the block. */
async function hideRecentMessages(refs, userId) {
  const { docs } = await refs.messages.orderBy('sentAt', 'desc').limit(CHAT_WINDOW_SIZE).get();
  await Promise.all(
    docs
      .filter((message) => message.get('userId') === userId)
      .map((message) => message.ref.update({ isHidden: true })),
  );
}
