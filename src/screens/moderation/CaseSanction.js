import { Button } from '../../components/Button';
import { SanctionCard } from '../../components/safety/SanctionCard';
import { confirmAction } from '../../hooks/overlays';
import { useRejectAppeal, useReverseSanction } from '../../hooks/safety/useModeration';
import { getSanctionLabels } from '../../utils/moderationLabels';

export function CaseSanction({ sanction }) {
  const labels = getSanctionLabels(sanction);
  const reversal = useReverseSanction();
  const rejection = useRejectAppeal();

  async function confirmReversal() {
    const isConfirmed = await confirmAction({
      title: `${labels.reversal}?`,
      message: 'We’ll tell them that the decision was reversed.',
      confirmLabel: 'Reverse decision',
    });
    if (isConfirmed) reversal.mutate(sanction.id);
  }

  async function confirmRejection() {
    const isConfirmed = await confirmAction({
      title: 'Decline this appeal?',
      message: 'The decision stands, and they can’t appeal it again.',
      confirmLabel: 'Decline',
      isDestructive: true,
    });
    if (isConfirmed) rejection.mutate(sanction.id);
  }

  return (
    <SanctionCard sanction={sanction} title={labels.result}>
      {sanction.state === 'active' && (
        <Button
          label={labels.reversal}
          variant="secondary"
          isLoading={reversal.isPending}
          onPress={confirmReversal}
        />
      )}
      {sanction.appeal?.state === 'pending' && (
        <Button
          label="Decline appeal"
          variant="danger"
          isLoading={rejection.isPending}
          onPress={confirmRejection}
        />
      )}
    </SanctionCard>
  );
}
