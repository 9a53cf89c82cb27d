import LockOpen from 'lucide-react-native/icons/lock-open';
import { Badge } from '../Badge';

/** Marks exclusive media that the viewer can see. */
export function ExclusiveBadge({ post, style }) {
  if (post.access !== 'exclusive' || post.isLocked) return null;
  return <Badge label="Exclusive" icon={LockOpen} tone="credit" style={style} />;
}
