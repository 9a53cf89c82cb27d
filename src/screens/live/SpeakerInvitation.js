import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useAcceptInvitation, useBecomeListener } from '../../hooks/live/useRoomActions';
import { confirmAction } from '../../hooks/overlays';
import { colors, spacing } from '../../theme';

export function SpeakerInvitation({ card }) {
  const acceptance = useAcceptInvitation(card.id);
  const refusal = useBecomeListener(card.id);

  async function explainDeniedMicrophone({ isMicrophoneDenied }) {
    if (!isMicrophoneDenied) return;
    const isConfirmed = await confirmAction({
      title: 'Microphone access is off',
      message: 'Fondly needs your microphone so people can hear you. Allow it in Settings.',
      confirmLabel: 'Open Settings',
    });
    if (isConfirmed) Linking.openSettings();
  }

  return (
    <Card role="alert" style={styles.card}>
      <AppText variant="label" numberOfLines={2}>
        {card.host.displayName} invited you to speak
      </AppText>
      <View style={styles.actions}>
        <Button
          label="Not now"
          variant="secondary"
          isCompact
          isLoading={refusal.isPending}
          onPress={() => refusal.mutate()}
          style={styles.action}
        />
        <Button
          label="Join as speaker"
          isCompact
          isLoading={acceptance.isPending}
          onPress={() => acceptance.mutate(undefined, { onSuccess: explainDeniedMicrophone })}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.md,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderColor: colors.accent,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
