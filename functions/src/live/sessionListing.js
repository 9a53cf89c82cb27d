import { getRecordsById, queryRecords } from '../core/records.js';
import { getUserSummaries } from '../profiles/userSummary.js';
import { listFollowedSessionIds } from './liveFollows.js';
import { getHostedSessionsQuery } from './sessionRefs.js';

export const MAX_LISTED_COUNT = 20;

/**
 * Returns session cards: live ones first (followed hosts, then by viewer count), then scheduled ones
 * by start time. Scheduled sessions are included for one `hostId`, or with `includesScheduled`.
 * `maxCount` limits the live sessions of all hosts.
 */
export async function listLiveSessions(context, caller, options = {}) {
  const { hostId, includesScheduled, maxCount = MAX_LISTED_COUNT } = options;
  const sessions = hostId
    ? await listHostedSessions(context, hostId)
    : await listAllSessions(context, caller, { includesScheduled, maxCount });
  return assembleSessionCards(context, caller, sessions);
}

/** Drops sessions whose host is deleted or hidden by a block. */
export async function assembleSessionCards(context, caller, sessions) {
  const hostIds = sessions.map((session) => session.hostId);
  const hosts = await getUserSummaries(context, caller, hostIds);
  return sessions
    .map((session) => ({
      id: session.id,
      host: hosts.find(({ id }) => id === session.hostId),
      type: session.type,
      title: session.title,
      access: session.access,
      state: session.state,
      viewerCount: session.viewerCount,
      scheduledAt: session.scheduledAt,
      startedAt: session.startedAt,
    }))
    .filter((card) => card.host);
}

async function listHostedSessions({ db }, hostId) {
  const sessions = await queryRecords(getHostedSessionsQuery(db, hostId, ['live', 'scheduled']));
  const getSortTime = ({ state, scheduledAt }) => (state === 'live' ? 0 : scheduledAt);
  return sessions.sort((first, second) => getSortTime(first) - getSortTime(second));
}

const selectByState = (db, state) => db.collection('sessions').where('state', '==', state);

async function listAllSessions(context, caller, { includesScheduled, maxCount }) {
  const sessions = await Promise.all([
    listOngoingSessions(context, caller, maxCount),
    includesScheduled
      ? queryRecords(
          selectByState(context.db, 'scheduled').orderBy('scheduledAt').limit(MAX_LISTED_COUNT),
        )
      : [],
  ]);
  return sessions.flat();
}

async function listOngoingSessions(context, caller, maxCount) {
  const { db } = context;
  const largestSessions = await queryRecords(
    selectByState(db, 'live').orderBy('viewerCount', 'desc').limit(maxCount),
  );
  if (largestSessions.length === 0) return [];

  const followedIds = await listFollowedSessionIds(context, caller.id, maxCount);
  const smallerSessions = await getRecordsById(
    db.collection('sessions'),
    followedIds.filter((id) => !largestSessions.some((session) => session.id === id)),
  );
  const getRank = ({ id, hostId }) => (hostId === caller.id || followedIds.includes(id) ? 0 : 1);
  return [...largestSessions, ...smallerSessions.filter(({ state }) => state === 'live')]
    .sort((first, second) => getRank(first) - getRank(second))
    .slice(0, maxCount);
}
