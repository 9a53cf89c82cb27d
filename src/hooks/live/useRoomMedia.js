import { useEffect, useState } from 'react';
import { canPublish, isPresent } from '../../../functions/common/liveSessions';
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
  const publicationId = media.publication?.state === 'connected' ? media.publication.id : null;
  usePublicationAnnouncement(room.sessionId, member, { publicationId, isMuted, isCameraPaused });
  useAudioSession(session.title, stream !== null);

  return {
    capture,
    isMuted,
    toggleMute: () => setIsMuted(!isMuted),
    hostStream: room.isHost ? stream : media.remoteMediaByUserId[session.hostId]?.stream,
    status: getMediaStatus({ room, media, isConnected: isOnline && isPresent(member) }),
    listSpeakingUserIds: media.listSpeakingUserIds,
  };
}

/** Joining again resets the member document, so a new `joinedAt` repeats the announcement. */
function usePublicationAnnouncement(sessionId, { joinedAt }, publication) {
  const { publicationId, isMuted, isCameraPaused } = publication;
  const [announcer] = useState(createPublicationAnnouncer);
  useEffect(() => {
    if (publicationId) announcer.announce({ sessionId, publicationId, isMuted, isCameraPaused });
    return announcer.cancel;
  }, [announcer, sessionId, joinedAt, publicationId, isMuted, isCameraPaused]);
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
