import { useEffect } from 'react';
import { updateCachedSession } from '../../hooks/live/useSession';
import { useSessionVisit } from '../../hooks/live/useSessionVisit';
import { SessionExit } from './SessionExit';
import { SessionPlaceholder } from './SessionPlaceholder';
import { SessionRoom } from './SessionRoom';

// These exits mean that the card is out of date, and SessionScreen takes over once it is corrected.
const CARD_CORRECTIONS = { ended: { state: 'ended' }, locked: { isLocked: true } };

/** Joins a live session, and shows its room for as long as the user is admitted. */
export function SessionVisit({ card, initialFacingMode, onRejoin }) {
  const { joinId, admissionQuery, member, exitReason } = useSessionVisit(card.id);
  const correction = CARD_CORRECTIONS[exitReason];
  useEffect(() => {
    if (correction) updateCachedSession(card.id, correction);
  }, [card.id, correction]);

  if (correction || (!exitReason && !member)) return <SessionPlaceholder query={admissionQuery} />;
  if (exitReason) return <SessionExit card={card} reason={exitReason} onRejoin={onRejoin} />;
  return (
    <SessionRoom
      card={card}
      joinId={joinId}
      member={member}
      admission={admissionQuery.data}
      initialFacingMode={initialFacingMode}
    />
  );
}
