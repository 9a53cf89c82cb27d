import AudioLines from 'lucide-react-native/icons/audio-lines';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme';
import { formatCents, formatQuantity } from '../../utils/format';
import { getPostTitle } from '../../utils/postDisplay';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { MediaImage } from '../MediaImage';

const THUMBNAIL_SIZE = 48;

export function TopPostRow({ post, onPress }) {
  const isExclusive = post.access === 'exclusive';
  return (
    <ListRow
      leading={
        post.thumbnail ? (
          <MediaImage link={post.thumbnail} isExclusive={isExclusive} style={styles.thumbnail} />
        ) : (
          <IconTile icon={AudioLines} size={THUMBNAIL_SIZE} />
        )
      }
      title={getPostTitle(post)}
      titleLineCount={1}
      subtitle={`${formatQuantity(post.loveCount, 'love')}${isExclusive ? ' · Exclusive' : ''}`}
      trailing={
        <AppText weight="bold" color="earnings">
          {formatCents(post.earnedCents)}
        </AppText>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
});
