import { isPresent } from '../../common/liveSessions.js';

/** `isListener` repeats `role` as a sort key, so that one bounded query lists speakers first. */
export function getRoleFields(role) {
  return { role, isListener: role === 'listener' };
}

const LISTENER_FIELDS = {
  ...getRoleFields('listener'),
  handRaised: false,
  isInvited: false,
  isMuted: false,
  isMutedByHost: false,
  isCameraPaused: false,
  publicationId: null,
};

/** The role that each action of the host applies to, and the member fields that it sets. */
export const ROLE_ACTIONS = {
  invite: { role: 'listener', fields: { isInvited: true } },
  cancelInvitation: { role: 'listener', fields: { isInvited: false, handRaised: false } },
  mute: { role: 'speaker', fields: { isMuted: true, isMutedByHost: true, publicationId: null } },
  // Leaves `isMuted` set: only the speaker turns their microphone on.
  allowUnmute: { role: 'speaker', fields: { isMutedByHost: false } },
  demote: { role: 'speaker', fields: LISTENER_FIELDS },
};

/** Returns the member document for a join. Chat restrictions outlast a departure; a role does not. */
export function createJoinedMember({ previousMember, user, isHost, joinId, joinedAt }) {
  const isReconnectingSpeaker = isPresent(previousMember) && previousMember.role === 'speaker';
  return {
    ...LISTENER_FIELDS,
    ...(isHost && getRoleFields('host')),
    ...(isReconnectingSpeaker && {
      ...getRoleFields('speaker'),
      isMuted: true,
      isMutedByHost: previousMember.isMutedByHost,
    }),
    userId: user.id,
    handle: user.handle,
    displayName: user.displayName,
    avatarKey: user.avatarKey,
    status: 'present',
    isChatMuted: previousMember?.isChatMuted ?? false,
    joinId,
    joinedAt,
  };
}

/** @param {'left' | 'removed' | 'blocked' | 'locked' | 'unavailable'} status */
export function getDepartureFields(member, status) {
  return { ...LISTENER_FIELDS, ...(member.role === 'host' && getRoleFields('host')), status };
}
