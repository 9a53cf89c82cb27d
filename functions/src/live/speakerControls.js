import { canPublish, MAX_SPEAKER_COUNT } from '../../common/liveSessions.js';
import { toRecord } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { getRoleFields, ROLE_ACTIONS } from './memberTransitions.js';
import { pruneRelayResources } from './relayResources.js';
import { assertPresent, getMembership } from './sessionAccess.js';
import { getSessionRefs } from './sessionRefs.js';

export function acceptInvitation(context, caller, { sessionId }) {
  return updateOwnMember(context, caller, sessionId, async (member, transaction) => {
    if (member.role === 'speaker') return { isInvited: false };
    if (!member.isInvited) {
      throw createRefusal('failed-precondition', 'not-invited', `user ${caller.id} is not invited`);
    }
    const { presentMembers } = getSessionRefs(context.db, sessionId);
    const guestSpeakers = await transaction.get(presentMembers.where('role', '==', 'speaker'));
    if (guestSpeakers.size + 1 >= MAX_SPEAKER_COUNT) {
      const message = `session ${sessionId} already has ${MAX_SPEAKER_COUNT} speakers`;
      throw createRefusal('resource-exhausted', 'speakers-full', message);
    }
    return { ...getRoleFields('speaker'), isInvited: false, handRaised: false };
  });
}

/** Declines an invitation, or gives up the speaker role. */
export async function becomeListener(context, caller, { sessionId }) {
  await updateOwnMember(context, caller, sessionId, (member) => {
    if (member.role !== 'host') return ROLE_ACTIONS.demote.fields;
    const message = `user ${caller.id} is the host of session ${sessionId}`;
    throw createRefusal('failed-precondition', 'host-cannot-listen', message);
  });
  await pruneRelayResources(context, sessionId, caller.id);
}

/** Announces what the caller publishes. Receivers connect anew whenever `publicationId` changes. */
export function setPublication(context, caller, { sessionId, ...publication }) {
  return updateOwnMember(context, caller, sessionId, (member) => {
    if (canPublish(member)) return publication;
    const message = `user ${caller.id} may not publish in session ${sessionId}`;
    throw createRefusal('permission-denied', 'cannot-publish', message);
  });
}

async function updateOwnMember(context, caller, sessionId, getFields) {
  await getMembership(context, caller, sessionId);
  const memberRef = getSessionRefs(context.db, sessionId).members.doc(caller.id);
  await context.db.runTransaction(async (transaction) => {
    const member = toRecord(await transaction.get(memberRef));
    assertPresent(member, caller.id);
    transaction.update(memberRef, await getFields(member, transaction));
  });
}
