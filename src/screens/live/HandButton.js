import Hand from 'lucide-react-native/icons/hand';
import { IconButton } from '../../components/IconButton';
import { useSetHandRaised } from '../../hooks/live/useRoomActions';
import { colors, radii } from '../../theme';

const RAISED_STYLE = { backgroundColor: colors.credit, borderRadius: radii.full };

export function HandButton({ sessionId, isRaised }) {
  const { mutate } = useSetHandRaised(sessionId);
  return (
    <IconButton
      icon={Hand}
      label={isRaised ? 'Lower hand' : 'Raise hand'}
      variant="overlay"
      color={isRaised ? 'onCredit' : 'text'}
      onPress={() => mutate(!isRaised)}
      style={isRaised && RAISED_STYLE}
    />
  );
}
