import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { isPresent } from '../../../functions/common/liveSessions';
import { useRoom } from '../../hooks/live/useRoom';
import { updateCachedSession } from '../../hooks/live/useSession';
import { CaptureBlock } from '../post/CaptureBlock';
import { AudioRoom } from './AudioRoom';
import { LiveRoom } from './LiveRoom';
import { SessionPlaceholder } from './SessionPlaceholder';

export function SessionRoom({ card, joinId, member, ...roomProps }) {
  const roomQuery = useRoom({ sessionId: card.id, joinId, isPresent: isPresent(member) });
  const room = roomQuery.data;
  const hasEnded = room?.session.state === 'ended';
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    if (hasEnded) updateCachedSession(card.id, { state: 'ended' });
  }, [card.id, hasEnded]);

  if (!room) return <SessionPlaceholder query={roomQuery} />;
  const Room = card.type === 'video' ? LiveRoom : AudioRoom;
  return (
    <>
      <CaptureBlock post={card} />
      <Room card={card} room={room} member={member} {...roomProps} />
    </>
  );
}
