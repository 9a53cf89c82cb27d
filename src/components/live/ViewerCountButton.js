import Eye from 'lucide-react-native/icons/eye';
import Headphones from 'lucide-react-native/icons/headphones';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { formatCount, formatQuantity } from '../../utils/format';
import { AppText } from '../AppText';
import { PillButton } from '../PillButton';

export function ViewerCountButton({ type, count, onPress }) {
  const [Icon, noun] = type === 'video' ? [Eye, 'viewer'] : [Headphones, 'listener'];
  return (
    <PillButton aria-label={formatQuantity(count, noun)} onPress={onPress} style={styles.pill}>
      <Icon size={sizes.iconSmall} color={colors.white} />
      <AppText variant="barCaption">{formatCount(count)}</AppText>
    </PillButton>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.scrim,
  },
});
