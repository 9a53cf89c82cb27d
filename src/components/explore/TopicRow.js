import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatPostCount } from '../../utils/formatPostCount';
import { AppText } from '../AppText';
import { PressableScale } from '../PressableScale';
import { TopicCover } from './TopicCover';

/** `topic` has `tag` and `postCount`, and optionally a `cover` link and a trending `rank`. */
export function TopicRow({ topic: { tag, postCount, cover, rank }, onPress }) {
  const postCountText = formatPostCount(postCount);
  return (
    <PressableScale aria-label={`#${tag}, ${postCountText}`} onPress={onPress} style={styles.row}>
      {Boolean(rank) && (
        <AppText variant="barLabel" color="accent" align="center" style={styles.rank}>
          {rank}
        </AppText>
      )}
      <TopicCover link={cover} />
      <View style={styles.text}>
        <AppText weight="bold" align="left" numberOfLines={1}>
          #{tag}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {postCountText}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  rank: { minWidth: spacing.xl, marginRight: -spacing.xs },
});
