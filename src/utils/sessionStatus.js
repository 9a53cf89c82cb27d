import { canPublish } from '../../functions/common/liveSessions';

export const SESSION_NOUNS = { video: 'stream', audio: 'room' };

const EXIT_REASONS_BY_REFUSAL = {
  'session-blocked': 'blocked',
  'session-full': 'full',
  'session-locked': 'locked',
  'session-ended': 'ended',
  'session-not-found': 'unavailable',
};

/** Returns why a visit is over, or null while it lasts. A member with status `left` joins again. */
export function getExitReason({ joinId, joinError, member, block, isSuperseded }) {
  if (block) return 'blocked';
  if (isSuperseded) return 'superseded';
  if (joinError?.reason in EXIT_REASONS_BY_REFUSAL)
    return EXIT_REASONS_BY_REFUSAL[joinError.reason];
  if (!member) return null;
  if (member.joinId !== joinId) return 'superseded';
  return member.status === 'present' || member.status === 'left' ? null : member.status;
}

/** @returns {'connecting' | 'connected' | 'reconnecting' | 'hostAway'} */
export function getMediaStatus({ room, media, capture, isConnected }) {
  if (!isConnected || media.publication?.state === 'reconnecting') return 'reconnecting';
  if (room.isHost) {
    // A host without capture has no connection to wait for, and is shown the cause instead.
    const hasCaptureProblem = capture.hasFailed || capture.deniedPermission !== null;
    return media.publication || hasCaptureProblem ? 'connected' : 'connecting';
  }

  const host = room.speakers.find(({ role }) => role === 'host');
  if (!host || host.isCameraPaused) return 'hostAway';
  return media.remoteMediaByUserId[host.id]?.state ?? 'connecting';
}

/** Returns the publishers whose media is not arriving, and the senders of offers who are not listed. */
export function listAwaitedUserIds({ members, remoteMediaByUserId, signals = [] }) {
  const unconnectedIds = members
    .filter((member) => canPublish(member) && remoteMediaByUserId[member.id]?.state !== 'connected')
    .map(({ id }) => id);
  const unlistedIds = signals
    .filter(({ type, senderId }) => type === 'offer' && !members.some(({ id }) => id === senderId))
    .map(({ senderId }) => senderId);
  return [...unconnectedIds, ...unlistedIds];
}

/** Returns the host's actions for a user. `member` is undefined when they are not listed as present. */
export function listHostActions(sessionType, member) {
  const chatAction = member?.isChatMuted ? 'unmuteChat' : 'muteChat';
  const roleActions = sessionType === 'audio' && member ? listRoleActions(member) : [];
  return [...roleActions, chatAction, 'remove', 'block'];
}

function listRoleActions({ role, isInvited, isMutedByHost }) {
  if (role === 'listener') return [isInvited ? 'cancelInvitation' : 'invite'];
  return [isMutedByHost ? 'allowUnmute' : 'mute', 'demote'];
}

/** Returns a member's role and state in the user's words; empty for an ordinary listener. */
export function describeMember({ role, isMuted, isInvited, handRaised }) {
  const roleLabel = { host: 'Host', speaker: 'Speaker' }[role];
  return [roleLabel, isMuted && 'Muted', handRaised && 'Hand raised', isInvited && 'Invited']
    .filter(Boolean)
    .join(', ');
}

export function getFirstName(displayName) {
  return displayName.split(' ')[0];
}
