import Heart from 'lucide-react-native/icons/heart';
import { formatDate, formatQuantity } from '../../utils/format';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';

export function SentLoveRow({ love: { creator, postId, count, createdAt }, onOpenPost }) {
  return (
    <ListRow
      icon={creator ? undefined : Heart}
      leading={creator && <Avatar user={creator} />}
      title={creator?.displayName ?? 'Unavailable account'}
      subtitle={`${postId ? 'Post' : 'Live room'} · ${formatDate(createdAt)}`}
      trailing={<AppText weight="bold">−{formatQuantity(count, 'love')}</AppText>}
      onPress={creator && postId ? onOpenPost : undefined}
    />
  );
}
