import { queryRecords, queryRecordsIn } from '../core/records.js';
import { getUserSummaries } from '../profiles/userSummary.js';
import { getHostedSessionsQuery } from './sessionRefs.js';

const MAX_LIVE_CANDIDATE_COUNT = 30;
const MAX_LISTED_COUNT = 20;

/**
 * Returns session cards: live ones first (followed hosts, then by viewer count), then scheduled ones
 * by start time. Scheduled sessions are included for one `hostId`, or with `includesScheduled`.
 */
export async function listLiveSessions(context, caller, { hostId, includesScheduled } = {}) {
  const sessions = hostId
    ? await listHostedSessions(context, hostId)
    : await listAllSessions(context, caller, includesScheduled);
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

async function listAllSessions({ db }, caller, includesScheduled) {
  const filterByState = (state) => db.collection('sessions').where('state', '==', state);
  const [liveSessions, scheduledSessions] = await Promise.all([
    queryRecords(
      filterByState('live').orderBy('viewerCount', 'desc').limit(MAX_LIVE_CANDIDATE_COUNT),
    ),
    includesScheduled
      ? queryRecords(filterByState('scheduled').orderBy('scheduledAt').limit(MAX_LISTED_COUNT))
      : [],
  ]);
  const follows = await queryRecordsIn(
    db.collection('follows').where('followerId', '==', caller.id),
    'followeeId',
    liveSessions.map((session) => session.hostId),
  );
  const preferredHostIds = new Set([caller.id, ...follows.map((follow) => follow.followeeId)]);
  const getRank = (session) => (preferredHostIds.has(session.hostId) ? 0 : 1);
  liveSessions.sort((first, second) => getRank(first) - getRank(second));
  return [...liveSessions.slice(0, MAX_LISTED_COUNT), ...scheduledSessions];
}
