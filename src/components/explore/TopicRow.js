import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hash from 'lucide-react-native/icons/hash';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { formatPostCount } from '../../utils/formatPostCount';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { PressableScale } from '../PressableScale';

/** Shows `rank` for a trending topic, and a hash icon without one. */
export function TopicRow({ topic, rank, onPress }) {
  return (
    <PressableScale
      aria-label={`#${topic.tag}, ${formatPostCount(topic.postCount)}`}
      onPress={onPress}
      style={styles.row}
    >
      {rank ? (
        <AppText variant="heading" color="accent" align="center" style={styles.rank}>
          {rank}
        </AppText>
      ) : (
        <IconTile icon={Hash} size={48} />
      )}
      <View style={styles.tag}>
        <AppText weight="bold" align="left" numberOfLines={1}>
          #{topic.tag}
        </AppText>
      </View>
      <AppText variant="caption" color="textMuted">
        {formatPostCount(topic.postCount)}
      </AppText>
      <ChevronRight size={sizes.iconMedium} color={colors.textMuted} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  rank: { minWidth: spacing.xl },
  tag: { flex: 1 },
});
