import { StyleSheet } from 'react-native';
import { UserRow } from '../../components/UserRow';
import { usePostNavigation } from '../../hooks/playback/usePostNavigation';
import { getCurrentTime } from '../../hooks/time';
import { spacing } from '../../theme';
import { formatAge } from '../../utils/format';

export function PostHeader({ post, trailing, style }) {
  const { openAuthor } = usePostNavigation(post);
  const age = post.publishedAt ? formatAge(post.publishedAt, getCurrentTime()) : 'Not published';
  return (
    <UserRow
      user={post.author}
      avatarSize={38}
      subtitle={`${age} · @${post.author.handle}`}
      trailing={trailing}
      onPress={openAuthor}
      style={[styles.row, style]}
    />
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.xs, paddingVertical: spacing.sm } });
