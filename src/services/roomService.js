import {
  doc,
  limit,
  orderBy,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { CHAT_WINDOW_SIZE } from '../../functions/common/liveSessions';
import { AppError } from '../utils/AppError';
import {
  assertOnline,
  getCollectionRef,
  getDocumentRef,
  listenToCollection,
  listenToDocument,
} from './firestore';

/** Exceeds the capacity of a direct session, whose publishers must see every member. */
export const MEMBER_WINDOW_SIZE = 60;
const LOVE_WINDOW_SIZE = 10;

const getMemberPath = (sessionId, userId) => `sessions/${sessionId}/members/${userId}`;

export function listenToSession(sessionId, observer) {
  return listenToDocument(`sessions/${sessionId}`, observer);
}

export function listenToMember(sessionId, userId, observer) {
  return listenToDocument(getMemberPath(sessionId, userId), observer);
}

export function listenToSessionBlock(sessionId, userId, observer) {
  return listenToDocument(`sessions/${sessionId}/blocks/${userId}`, observer);
}

/** Speakers come first and raised hands next, so both are seen in a session larger than the window. */
export function listenToMembers(sessionId, observer) {
  const constraints = [
    where('status', '==', 'present'),
    orderBy('isListener'),
    orderBy('handRaised', 'desc'),
    orderBy('joinedAt'),
    limit(MEMBER_WINDOW_SIZE),
  ];
  return listenToCollection(`sessions/${sessionId}/members`, constraints, observer);
}

export function listenToMessages(sessionId, observer) {
  return listenToNewest(`sessions/${sessionId}/messages`, CHAT_WINDOW_SIZE, observer);
}

export function listenToLoveBatches(sessionId, observer) {
  return listenToNewest(`sessions/${sessionId}/loveBatches`, LOVE_WINDOW_SIZE, observer);
}

/** The rules accept a message only together with the sender's rate-limit fields. */
export async function sendMessage(sessionId, { userId, displayName }, text) {
  assertOnline();
  const messageRef = doc(getCollectionRef(`sessions/${sessionId}/messages`));
  const batch = writeBatch(messageRef.firestore)
    .set(messageRef, { userId, displayName, text, sentAt: serverTimestamp() })
    .update(getDocumentRef(getMemberPath(sessionId, userId)), {
      lastMessageAt: serverTimestamp(),
      lastMessageId: messageRef.id,
    });
  await commitOrRefuse(batch.commit(), 'message-refused');
}

export async function setHandRaised(sessionId, userId, handRaised) {
  assertOnline();
  const memberRef = getDocumentRef(getMemberPath(sessionId, userId));
  await commitOrRefuse(updateDoc(memberRef, { handRaised }), 'not-in-session');
}

export function sendHeartbeat(sessionId, userId) {
  const heartbeatRef = getDocumentRef(`sessions/${sessionId}/heartbeats/${userId}`);
  return commitOrRefuse(setDoc(heartbeatRef, { seenAt: serverTimestamp() }), 'not-in-session');
}

export function listenToSignals(sessionId, recipientId, observer) {
  const constraints = [where('recipientId', '==', recipientId)];
  return listenToCollection(`sessions/${sessionId}/signals`, constraints, observer);
}

export async function sendSignal(sessionId, signal) {
  assertOnline();
  const signalId = `${signal.type}_${signal.senderId}_${signal.recipientId}`;
  const signalRef = getDocumentRef(`sessions/${sessionId}/signals/${signalId}`);
  await commitOrRefuse(setDoc(signalRef, signal), 'not-in-session');
}

function listenToNewest(path, windowSize, observer) {
  return listenToCollection(path, [orderBy('sentAt', 'desc'), limit(windowSize)], observer);
}

/** A denial by the rules is expected after a mute or an ejection, so it becomes a refusal. */
async function commitOrRefuse(commit, reason) {
  try {
    await commit;
  } catch (error) {
    throw error.code === 'permission-denied' ? new AppError(reason, error.message) : error;
  }
}
