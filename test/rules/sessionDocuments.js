import { ACTIVE_ACCOUNT, writeDocuments } from '../support/rules.js';

export const SESSION = {
  hostId: 'host',
  type: 'audio',
  state: 'live',
  transport: 'direct',
  isChatMuted: false,
};

export function createMember(displayName, fields) {
  return {
    displayName,
    role: 'listener',
    status: 'present',
    handRaised: false,
    isChatMuted: false,
    isMutedByHost: false,
    ...fields,
  };
}

const MEMBER_FIELDS = {
  host: { role: 'host' },
  speaker: { role: 'speaker' },
  mutedSpeaker: { role: 'speaker', isMutedByHost: true },
  viewer: {},
  otherViewer: {},
  chatMuted: { isChatMuted: true },
  removed: { status: 'removed' },
  blocked: { status: 'blocked' },
  userBlocked: {},
  suspended: {},
};

/** Users whom the rules must refuse everything in the session. `nonMember` never joined. */
export const EXCLUDED_USER_IDS = ['removed', 'blocked', 'userBlocked', 'suspended', 'nonMember'];

/** Writes session `s` with one member per user id of MEMBER_FIELDS. */
export function writeSessionDocuments() {
  const memberEntries = Object.entries(MEMBER_FIELDS).flatMap(([userId, fields]) => [
    [`sessions/s/members/${userId}`, createMember(userId, fields)],
    [`privateUserData/${userId}`, ACTIVE_ACCOUNT],
  ]);
  return writeDocuments({
    ...Object.fromEntries(memberEntries),
    'privateUserData/nonMember': ACTIVE_ACCOUNT,
    'privateUserData/userBlocked': { ...ACTIVE_ACCOUNT, hiddenUserIds: ['host'] },
    'privateUserData/suspended': { ...ACTIVE_ACCOUNT, suspendedAt: new Date() },
    'sessions/s': SESSION,
    'sessions/s/blocks/blocked': { userId: 'blocked' },
    'sessions/s/messages/m': { userId: 'viewer', text: 'hello' },
    'sessions/s/signals/offer_viewer_host': { senderId: 'viewer', recipientId: 'host' },
  });
}
