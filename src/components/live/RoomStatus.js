import Hourglass from 'lucide-react-native/icons/hourglass';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';

const STATUS_LABELS = {
  connecting: 'Connecting…',
  reconnecting: 'Reconnecting…',
  hostAway: 'The host will be right back',
};

export function RoomStatus({ status }) {
  if (status === 'connected') return null;
  return (
    <View role="status" aria-live="polite" style={styles.pill}>
      {status === 'hostAway' ? (
        <Hourglass size={sizes.iconSmall} color={colors.credit} />
      ) : (
        <ActivityIndicator color={colors.white} />
      )}
      <AppText variant="barCaption" style={styles.label}>
        {STATUS_LABELS[status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.scrim,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
