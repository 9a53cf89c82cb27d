import { canPublish, isPresent } from '../../common/liveSessions.js';
import { getRecord, getRecordsById, queryRecords } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { getMembership } from './sessionAccess.js';
import { getSessionRefs } from './sessionRefs.js';

// Until a publisher's media flows, WHEP specifies 409 and MediaMTX answers 404.
const NO_STREAM_STATUSES = [404, 409];
const BAD_REQUEST_STATUS = 400;

/**
 * Forwards an offer to the relay: WHIP when `publisherId` is the caller, WHEP otherwise. The resource
 * URL stays on the server, because whoever holds it can end the connection.
 */
export async function connectToRelay(context, caller, { sessionId, publisherId, offerSdp }) {
  const refs = getSessionRefs(context.db, sessionId);
  const [{ session, member }, publisher] = await Promise.all([
    getMembership(context, caller, sessionId),
    getRecord(refs.members.doc(publisherId)),
  ]);
  const isHidden = caller.hiddenUserIds.includes(publisherId);
  if (session.transport !== 'relay' || !canPublish(publisher) || isHidden) {
    throw createStreamRefusal(publisherId);
  }

  const ownResources = refs.relayResources.where('userId', '==', caller.id);
  const replacedResources = await queryRecords(
    ownResources.where('publisherId', '==', publisherId),
  );
  await deleteResources(context, refs, replacedResources);

  const { answerSdp, resourceUrl } = await sendOffer(context, publisherId, {
    streamName: `${sessionId}-${publisherId}`,
    isPublisher: publisherId === caller.id,
    offerSdp,
  });
  const resource = { userId: caller.id, joinId: member.joinId, publisherId, resourceUrl };
  const resourceRef = await refs.relayResources.add(resource);

  // A block that committed while the offer was in flight found no resource to delete.
  const deletedIds = await pruneRelayResources(context, sessionId, caller.id);
  if (deletedIds.includes(resourceRef.id)) throw createStreamRefusal(publisherId);
  return { answerSdp };
}

/**
 * Deletes the relay connections that current membership no longer permits, and returns their ids.
 * @param {string} [userId] Limits the check to the connections that this user opened.
 */
export async function pruneRelayResources(context, sessionId, userId) {
  if (!context.liveNetwork.relay) return [];
  const refs = getSessionRefs(context.db, sessionId);
  const resources = await queryRecords(
    userId ? refs.relayResources.where('userId', '==', userId) : refs.relayResources,
  );
  const memberIds = new Set(resources.flatMap((item) => [item.userId, item.publisherId]));
  const [session, members] = await Promise.all([
    getRecord(refs.session),
    getRecordsById(refs.members, [...memberIds]),
  ]);
  const membersById = new Map(members.map((member) => [member.id, member]));

  const revokedResources = resources.filter((resource) => {
    const owner = membersById.get(resource.userId);
    const isOwnerPresent = isPresent(owner) && owner.joinId === resource.joinId;
    const isPublished = canPublish(membersById.get(resource.publisherId));
    return !(session?.state === 'live' && isOwnerPresent && isPublished);
  });
  await deleteResources(context, refs, revokedResources);
  return revokedResources.map(({ id }) => id);
}

function deleteResources({ liveNetwork }, refs, resources) {
  return Promise.all(
    resources.map(async ({ id, resourceUrl }) => {
      await liveNetwork.relay.deleteResource(resourceUrl);
      await refs.relayResources.doc(id).delete();
    }),
  );
}

async function sendOffer({ liveNetwork }, publisherId, offer) {
  try {
    return await liveNetwork.relay.sendOffer(offer);
  } catch (error) {
    if (NO_STREAM_STATUSES.includes(error.status)) throw createStreamRefusal(publisherId);
    if (error.status === BAD_REQUEST_STATUS) {
      throw createRefusal('invalid-argument', 'invalid-input', 'the relay refused offerSdp');
    }
    throw error;
  }
}

function createStreamRefusal(publisherId) {
  const message = `publisherId ${publisherId} has no relayed stream that the caller may use`;
  return createRefusal('failed-precondition', 'stream-unavailable', message);
}
