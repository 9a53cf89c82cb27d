import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Radio from 'lucide-react-native/icons/radio';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserX from 'lucide-react-native/icons/user-x';
import { SANCTION_TYPES } from '../../../functions/common/moderation';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { confirmAction, showToast } from '../../hooks/overlays';
import { useDismissCase } from '../../hooks/safety/useModeration';
import { getSanctionLabels } from '../../utils/moderationLabels';

const SANCTION_ICONS = { removal: Trash2, suspension: UserX, sessionEnd: Radio };

function listAvailableTypes(moderationCase) {
  const { author, targetType, sanctions, isAuthorSuspended, liveSessionTitle } = moderationCase;
  const isAvailable = {
    removal: author || targetType !== 'user',
    suspension: author && !isAuthorSuspended,
    sessionEnd: liveSessionTitle,
  };
  return SANCTION_TYPES.filter(
    (type) => isAvailable[type] && !sanctions.some((sanction) => sanction.type === type),
  );
}

export function CaseActions({ moderationCase }) {
  const { id: caseId, targetType, state, reasons, liveSessionTitle } = moderationCase;
  const navigation = useNavigation();
  const dismissal = useDismissCase();
  const types = listAvailableTypes(moderationCase);

  async function confirmDismissal() {
    const isConfirmed = await confirmAction({
      title: 'Dismiss this case?',
      message: 'We’ll tell everyone who reported it that it doesn’t break the guidelines.',
      confirmLabel: 'Dismiss case',
    });
    const onSuccess = () => {
      showToast('Case dismissed');
      navigation.goBack();
    };
    if (isConfirmed) dismissal.mutate(caseId, { onSuccess });
  }

  if (state === 'dismissed' || (state === 'actioned' && types.length === 0)) return null;

  return (
    <Section title="Take action">
      {types.map((type) => (
        <ListRow
          key={type}
          icon={SANCTION_ICONS[type]}
          tone="danger"
          title={getSanctionLabels({ type, targetType }).action}
          subtitle={type === 'sessionEnd' && `Live now: ${liveSessionTitle}`}
          onPress={() =>
            navigation.navigate('Sanction', { caseId, type, targetType, reason: reasons[0] })
          }
        />
      ))}
      {state === 'open' && (
        <Button
          label="Dismiss, no violation"
          icon={Check}
          variant="secondary"
          isLoading={dismissal.isPending}
          onPress={confirmDismissal}
        />
      )}
    </Section>
  );
}
