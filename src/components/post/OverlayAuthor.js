import { StyleSheet, View } from 'react-native';
import { getCurrentTime } from '../../hooks/time';
import { sizes, spacing } from '../../theme';
import { formatAge } from '../../utils/format';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { PressableScale } from '../PressableScale';

/** A post's author and age in white, for use over media. */
export function OverlayAuthor({ post, onPress, style }) {
  return (
    <PressableScale onPress={onPress} style={[styles.row, style]}>
      <Avatar user={post.author} size={36} />
      <View style={styles.name}>
        <AppText variant="barLabel" color="white" numberOfLines={1}>
          {post.author.displayName}
        </AppText>
      </View>
      <AppText variant="badge" weight="semibold" color="white">
        {formatAge(post.publishedAt, getCurrentTime())}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
