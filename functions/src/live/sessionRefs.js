import { queryRecords } from '../core/records.js';

/** Returns the document and the subcollections of a session. */
export function getSessionRefs(db, sessionId) {
  const session = db.doc(`sessions/${sessionId}`);
  const members = session.collection('members');
  return {
    session,
    members,
    presentMembers: members.where('status', '==', 'present'),
    messages: session.collection('messages'),
    blocks: session.collection('blocks'),
    heartbeats: session.collection('heartbeats'),
    signals: session.collection('signals'),
    loveBatches: session.collection('loveBatches'),
    reminders: session.collection('reminders'),
    relayResources: session.collection('relayResources'),
  };
}

export function getSentSignalsQuery({ signals }, userId) {
  return signals.where('senderId', '==', userId);
}

/** @param {('scheduled' | 'live' | 'ended')[]} states */
export function getHostedSessionsQuery(db, hostId, states) {
  return db.collection('sessions').where('hostId', '==', hostId).where('state', 'in', states);
}

/** Returns the record of the session that `hostId` is broadcasting, or null. */
export async function findLiveSession(db, hostId) {
  const [session = null] = await queryRecords(getHostedSessionsQuery(db, hostId, ['live']));
  return session;
}
