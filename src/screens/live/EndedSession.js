import { useNavigation } from '@react-navigation/native';
import { SECOND_MS } from '../../../functions/common/time';
import { Button } from '../../components/Button';
import { SessionCover } from '../../components/live/SessionCover';
import { SessionSummary } from '../../components/live/SessionSummary';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Skeleton } from '../../components/Skeleton';
import { useUserId } from '../../hooks/useAccount';
import { formatDuration } from '../../utils/format';
import { SESSION_NOUNS } from '../../utils/sessionStatus';

const HOST_EXPLANATIONS = {
  'host-timeout': 'It ended because your connection was lost.',
  removed: 'A moderator ended it. Your notifications say why.',
  suspended: 'A moderator ended it. Your notifications say why.',
};

export function EndedSession({ card, query }) {
  const navigation = useNavigation();
  const isHost = useUserId() === card.host.id;
  const hasSummary = isHost && card.startedAt !== null;

  const actions = (
    <>
      <Button label="Done" onPress={() => navigation.goBack()} />
      <Button
        label={isHost ? 'Open Dashboard' : 'View profile'}
        variant="secondary"
        onPress={() =>
          isHost
            ? navigation.replace('Dashboard')
            : navigation.replace('Profile', { userId: card.host.id })
        }
      />
    </>
  );

  return (
    <SessionCover
      card={card}
      showsHost={!hasSummary}
      {...describeEnd(card, isHost)}
      actions={actions}
    >
      {card.summary && <SessionSummary summary={card.summary} />}
      {hasSummary && !card.summary && (
        <QueryPlaceholder query={query} skeleton={<Skeleton height={88} radius="card" />} />
      )}
    </SessionCover>
  );
}

function describeEnd({ type, startedAt, endCause, summary }, isHost) {
  const noun = SESSION_NOUNS[type];
  if (!startedAt) {
    const hint = isHost
      ? 'You can schedule another any time.'
      : 'New ones appear on the host’s profile.';
    const message = endCause === 'lapsed' ? 'It wasn’t started within an hour of its time.' : hint;
    return { title: `This ${noun} was cancelled`, message };
  }
  if (!isHost) return { title: `This ${noun} has ended`, message: 'Live rooms aren’t recorded.' };

  const duration =
    summary && `You were live for ${formatDuration(summary.durationMs / SECOND_MS)}.`;
  return { title: `Your ${noun} has ended`, message: HOST_EXPLANATIONS[endCause] ?? duration };
}
