import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '../hooks/useConnection';
import { colors, sizes, spacing } from '../theme';
import { AppText } from './AppText';

export function ConnectionBanner() {
  const { isOnline, failedListenerCount } = useConnection();
  if (isOnline && failedListenerCount === 0) return null;

  const Icon = isOnline ? RefreshCw : WifiOff;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon size={sizes.iconSmall} color={colors.credit} />
      <AppText variant="caption" color="credit" style={styles.text}>
        {isOnline ? 'Live updates paused. Reconnecting…' : 'You’re offline'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.creditSurface,
  },
  text: { flexShrink: 1 },
});
