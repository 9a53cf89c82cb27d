import { fixtures } from '../../../../test/support/backend.js';

/** Returns a live session with its host and one viewer present, and shortcuts bound to it. */
export async function createSessionWithViewer({ credits, ...options } = {}) {
  const host = await fixtures.createUser({ subPriceCents: 499, credits });
  const viewer = await fixtures.createUser({ credits });
  const { id: sessionId } = await fixtures.startSession({ ...options, host });
  if (options.access === 'exclusive') await fixtures.buySubscription(viewer, host.id);
  const { joinId } = await fixtures.joinSession(viewer, sessionId);

  const callInSession = (user, name, data) => fixtures.call(user, name, { sessionId, ...data });
  const moderateMember = (action, user = viewer) =>
    callInSession(host, 'moderateMember', { userId: user.id, action });
  return {
    host,
    viewer,
    sessionId,
    joinId,
    callInSession,
    moderateMember,
    async promoteListener(user = viewer) {
      await moderateMember('invite', user);
      await callInSession(user, 'acceptInvitation');
    },
    getSession: () => fixtures.getDocument(`sessions/${sessionId}`),
    getMember: (user = viewer) => fixtures.getDocument(`sessions/${sessionId}/members/${user.id}`),
    listDocuments: (name) => fixtures.listDocuments(`sessions/${sessionId}/${name}`),
  };
}

export async function joinNewViewers(sessionId, viewerCount) {
  const viewers = await Promise.all(
    Array.from({ length: viewerCount }, () => fixtures.createUser()),
  );
  for (const viewer of viewers) await fixtures.joinSession(viewer, sessionId);
  return viewers;
}
