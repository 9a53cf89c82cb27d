import Eye from 'lucide-react-native/icons/eye';
import Headphones from 'lucide-react-native/icons/headphones';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatCount, formatQuantity } from '../../utils/format';
import { AppText } from '../AppText';
import { PressableScale } from '../PressableScale';

export function ViewerCountButton({ type, count, onPress }) {
  const [Icon, noun] = type === 'video' ? [Eye, 'viewer'] : [Headphones, 'listener'];
  return (
    <PressableScale
      aria-label={formatQuantity(count, noun)}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon size={sizes.iconSmall} color={colors.white} />
        <AppText variant="label">{formatCount(count)}</AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.scrim,
    borderRadius: radii.full,
  },
});
