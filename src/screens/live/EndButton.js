import X from 'lucide-react-native/icons/x';
import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { useEndConfirmation } from '../../hooks/live/useEndConfirmation';
import { useHostedSessionMarker } from '../../hooks/live/useHostedSession';

export function EndButton({ card }) {
  const { confirmEnd, isEnding, hasFailed } = useEndConfirmation(card);
  useHostedSessionMarker(card.id);
  return (
    <>
      <Button label="End" isCompact isLoading={isEnding} onPress={confirmEnd} />
      {hasFailed && <BackButton icon={X} label="Leave" variant="overlay" />}
    </>
  );
}
