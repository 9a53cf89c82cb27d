import AudioLines from 'lucide-react-native/icons/audio-lines';
import { StyleSheet } from 'react-native';
import { shortenText } from '../../../functions/common/shortenText';
import { colors, radii } from '../../theme';
import { formatCents, formatQuantity } from '../../utils/format';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { MediaImage } from '../MediaImage';

const THUMBNAIL_SIZE = 48;
const MAX_TITLE_LENGTH = 36;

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
      title={shortenText(post.caption.split('\n')[0], MAX_TITLE_LENGTH) || 'No caption'}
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
