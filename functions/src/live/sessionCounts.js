import { AggregateField } from 'firebase-admin/firestore';
import { enqueueBatchedTask } from '../core/batchedTask.js';
import { countRecords } from '../core/countRecords.js';
import { getRecord } from '../core/records.js';
import { getSessionRefs } from './sessionRefs.js';

const RECOUNT_WINDOW_SECONDS = 2;

/** Joins and loves never write the session document: one task per window recounts them. */
export function scheduleRecount(context, sessionId) {
  return enqueueBatchedTask(context, 'recountSession', { sessionId }, RECOUNT_WINDOW_SECONDS);
}

export async function recountSession({ db }, { sessionId }) {
  const refs = getSessionRefs(db, sessionId);
  const [session, viewerCount, loveCount] = await Promise.all([
    getRecord(refs.session),
    countViewers(refs.presentMembers),
    sumField(refs.loveBatches, 'count'),
  ]);
  if (session?.state !== 'live') return;
  if (session.viewerCount === viewerCount && session.loveCount === loveCount) return;
  await refs.session.update({ viewerCount, loveCount });
}

/** `viewerCount` is the number of distinct viewers who ever joined. */
export async function getSessionSummary({ db }, session) {
  const refs = getSessionRefs(db, session.id);
  const [viewerCount, loveCount, earningsCents] = await Promise.all([
    countViewers(refs.members),
    sumField(refs.loveBatches, 'count'),
    sumField(refs.loveBatches, 'earningCents'),
  ]);
  return { viewerCount, loveCount, earningsCents, durationMs: session.endedAt - session.startedAt };
}

export function getViewersQuery(membersQuery) {
  return membersQuery.where('role', 'in', ['speaker', 'listener']);
}

function countViewers(membersQuery) {
  return countRecords(getViewersQuery(membersQuery));
}

async function sumField(query, field) {
  return (await query.aggregate({ total: AggregateField.sum(field) }).get()).data().total;
}
