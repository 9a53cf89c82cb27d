import { VIEW_SOURCES } from '../../../functions/common/discovery';
import { enqueueView } from '../../stores/viewQueue';

/** Counts a view for the post's Reach report. Sources outside `VIEW_SOURCES` are not counted. */
export function recordPostView(postId, source) {
  if (VIEW_SOURCES.includes(source)) enqueueView(postId, source);
}
