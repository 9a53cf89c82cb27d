import { useEffect, useState } from 'react';
import { canPublish } from '../../../functions/common/liveSessions';
import { reportError } from '../../adapters/crashReporting';
import { getAdapters } from '../../adapters/registry';
import { createPublicationAnnouncer } from '../../stores/publicationAnnouncer';
import { getMediaStatus } from '../../utils/sessionStatus';
import { useConnection } from '../useConnection';
import { enableTracks, useLocalStream } from './useLocalStream';
import { useMediaSession } from './useMediaSession';

/** Returns the camera, microphone and received media of `member`, the user, in a room. */
export function useRoomMedia({ room, member, admission, initialFacingMode }) {
  const { session } = room;
  const { isOnline } = useConnection();
  const isSpeaker = member.role !== 'listener';
  const capture = useLocalStream({ type: session.type, isEnabled: isSpeaker, initialFacingMode });
  const { stream, isCameraPaused } = capture;

  const [isMuted, setIsMuted] = useState(member.isMuted);
  // The microphone stays off after the host's mute is lifted, until the speaker turns it on.
  if (member.isMutedByHost && !isMuted) setIsMuted(true);
  useEffect(() => enableTracks(stream?.getAudioTracks(), !isMuted), [stream, isMuted]);

  const localStream = canPublish(member) ? stream : null;
  const media = useMediaSession({ room, admission, localStream });
  const isPublishing = localStream !== null && media.publication?.state === 'connected';
  const publicationId = isPublishing ? media.publication.id : null;
  usePublicationAnnouncement(room.sessionId, member, { publicationId, isMuted, isCameraPaused });
  useAudioSession(session.title, stream !== null);

  return {
    capture,
    isMuted,
    toggleMute: () => setIsMuted(!isMuted),
    hostStream: room.isHost ? stream : media.remoteMediaByUserId[session.hostId]?.stream,
    status: getMediaStatus({ room, media, capture, isConnected: isOnline && room.isPresent }),
    listSpeakingUserIds: media.listSpeakingUserIds,
  };
}

/**
 * Keeps the member document in agreement with `publication`. Joining again resets that document, and a
 * late request from the user's other device can overwrite it.
 */
function usePublicationAnnouncement(sessionId, member, publication) {
  const { publicationId, isMuted, isCameraPaused } = publication;
  const isStored = Object.entries(publication).every(([name, value]) => member[name] === value);
  const storedVersion = `${member.joinedAt}:${member.publicationId}`;
  const [announcer] = useState(createPublicationAnnouncer);
  useEffect(() => {
    if (!publicationId || isStored) return undefined;
    announcer.announce({ sessionId, publicationId, isMuted, isCameraPaused });
    return announcer.cancel;
  }, [announcer, sessionId, storedVersion, isStored, publicationId, isMuted, isCameraPaused]);
}

function useAudioSession(title, usesMicrophone) {
  const { isForeground } = useConnection();
  useEffect(() => {
    if (!isForeground) return;
    getAdapters().liveMedia.startAudioSession({ title, usesMicrophone }).catch(reportError);
  }, [title, usesMicrophone, isForeground]);
  useEffect(
    () => () => {
      getAdapters().liveMedia.stopAudioSession().catch(reportError);
    },
    [],
  );
}
