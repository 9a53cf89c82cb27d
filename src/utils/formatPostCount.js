import { MAX_TOPIC_POST_COUNT } from '../../functions/common/discovery';
import { formatInteger, formatQuantity } from './format';

/** The server stops counting a topic's posts at `MAX_TOPIC_POST_COUNT`. */
export function formatPostCount(postCount) {
  if (postCount < MAX_TOPIC_POST_COUNT) return formatQuantity(postCount, 'post');
  return `${formatInteger(MAX_TOPIC_POST_COUNT)}+ posts`;
}
