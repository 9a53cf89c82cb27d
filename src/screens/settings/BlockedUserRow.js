import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { UserRow } from '../../components/UserRow';
import { WrappingRow } from '../../components/WrappingRow';
import { confirmAction } from '../../hooks/overlays';
import { useUnblockUser } from '../../hooks/safety/useBlockedUsers';
import { spacing } from '../../theme';

export function BlockedUserRow({ user }) {
  const unblockMutation = useUnblockUser();

  async function confirmUnblock() {
    const isConfirmed = await confirmAction({
      title: `Unblock ${user.displayName}?`,
      message: 'You’ll be able to see each other again. Follows don’t come back by themselves.',
      confirmLabel: 'Unblock',
    });
    if (isConfirmed) unblockMutation.mutate(user.id);
  }

  return (
    <Card style={styles.card}>
      <WrappingRow
        trailing={
          <Button
            label="Unblock"
            aria-label={`Unblock ${user.displayName}`}
            variant="secondary"
            isCompact
            isLoading={unblockMutation.isPending}
            onPress={confirmUnblock}
          />
        }
      >
        <UserRow user={user} />
      </WrappingRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md } });
