import { useState } from 'react';
import { useIsHostingAnotherSession } from '../../hooks/live/useHostedSession';
import { useSession } from '../../hooks/live/useSession';
import { EndedSession } from './EndedSession';
import { ScheduledSession } from './ScheduledSession';
import { SessionExit } from './SessionExit';
import { SessionPlaceholder } from './SessionPlaceholder';
import { SessionVisit } from './SessionVisit';

export function SessionScreen({ route }) {
  const { sessionId, facingMode } = route.params;
  const query = useSession(sessionId);
  const [visitCount, setVisitCount] = useState(0);
  const isHostingAnotherSession = useIsHostingAnotherSession(sessionId);
  const card = query.data;

  if (!card) return <SessionPlaceholder query={query} />;
  if (card.state === 'scheduled') return <ScheduledSession card={card} />;
  if (card.state === 'ended') return <EndedSession card={card} query={query} />;
  if (isHostingAnotherSession) return <SessionExit card={card} reason="hosting" />;
  if (card.isLocked) return <SessionExit card={card} reason="locked" />;
  return (
    <SessionVisit
      key={`${sessionId}:${visitCount}`}
      card={card}
      initialFacingMode={facingMode}
      onRejoin={() => setVisitCount(visitCount + 1)}
    />
  );
}
