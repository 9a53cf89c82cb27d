import { useCallback, useEffect, useRef, useState } from 'react';
import { openMediaSession } from '../../services/liveTransport/mediaSession';
import { listenToSignals } from '../../services/roomService';
import { useUserId } from '../useAccount';
import { useMembersReload } from './useMembersReload';
import { useRoomQuery } from './useRoom';

const NO_SIGNALS = [];

/** Sends `localStream`, if any, and receives every other publisher of the room. */
export function useMediaSession({ room, admission, localStream }) {
  const userId = useUserId();
  const { sessionId, members } = room;
  const { type } = room.session;
  const [publication, setPublication] = useState(null);
  const [remoteMediaByUserId, setRemoteMediaByUserId] = useState({});
  const mediaSessionRef = useRef(null);

  const isDirect = admission.transport === 'direct';
  const signalsQuery = useRoomQuery(
    room,
    'signals',
    (id, observer) => listenToSignals(id, userId, observer),
    isDirect,
  );
  const signals = isDirect ? signalsQuery.data : NO_SIGNALS;
  useMembersReload(room, { remoteMediaByUserId, signals });

  useEffect(() => {
    const mediaSession = openMediaSession({
      sessionId,
      userId,
      type,
      transportName: admission.transport,
      iceConfig: admission.iceConfig,
      onPublicationChange: setPublication,
      onRemoteMediaChange: (publisherId, media) =>
        setRemoteMediaByUserId((current) => ({ ...current, [publisherId]: media })),
    });
    mediaSessionRef.current = mediaSession;
    return mediaSession.close;
  }, [sessionId, userId, type, admission]);

  useEffect(() => {
    if (signals) mediaSessionRef.current.updateConnections({ localStream, members, signals });
  }, [admission, localStream, members, signals]);

  const listSpeakingUserIds = useCallback(() => mediaSessionRef.current.listSpeakingUserIds(), []);
  return { publication, remoteMediaByUserId, listSpeakingUserIds };
}
