import ImageOff from 'lucide-react-native/icons/image-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Receipt from 'lucide-react-native/icons/receipt';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { confirmAction } from '../../hooks/overlays';
import { useDeleteAccount, useDeletionSummary } from '../../hooks/safety/useAccountDeletion';
import { formatUnspentLoves } from '../../utils/earningsFormat';
import { formatCents, formatQuantity } from '../../utils/format';
import { DeletionMoneySections } from './DeletionMoneySections';

function describeLosses({ balanceCents, credits, subscriptions }) {
  const losses = [
    balanceCents > 0 && `${formatCents(balanceCents)} in earnings`,
    credits > 0 && formatUnspentLoves(credits),
  ].filter(Boolean);
  return [
    'This can’t be undone.',
    losses.length > 0 && `You give up ${losses.join(' and ')}.`,
    subscriptions.length > 0 &&
      `The store keeps charging for ${formatQuantity(subscriptions.length, 'subscription')} until you cancel there.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function DeleteAccountScreen() {
  const summaryQuery = useDeletionSummary();
  const deletion = useDeleteAccount();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete your account?',
      message: describeLosses(summaryQuery.data),
      confirmLabel: 'Delete forever',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <ScreenLayout
      title="Delete account"
      isScrollable
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          isDisabled={!summaryQuery.data}
          isLoading={deletion.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <AppText color="textMuted">Deleting is permanent. Here’s what it means for you.</AppText>
      <QueryView query={summaryQuery} skeleton={<CardsSkeleton heights={[96, 96, 96]} />}>
        {(summary) => (
          <>
            <DeletionMoneySections summary={summary} />
            <Section title="What happens">
              <ListRow
                icon={ImageOff}
                title="Your profile and posts are erased"
                subtitle="So are your follows. Your handle and sign-in address become free to use again."
              />
              <ListRow
                icon={MessageCircle}
                title="Comments and chat lose your name"
                subtitle="They stay where you wrote them, shown as from a deleted account."
              />
              <ListRow
                icon={Receipt}
                title="Some records are kept"
                subtitle="Purchases, earnings and payouts, and any moderation records."
              />
            </Section>
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
