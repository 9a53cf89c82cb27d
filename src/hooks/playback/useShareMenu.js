import Download from 'lucide-react-native/icons/download';
import Link from 'lucide-react-native/icons/link';
import { MEDIA_TYPE_NOUNS } from '../../utils/postDisplay';
import { showActionMenu, showToast } from '../overlays';
import { useSharePost } from './postMutations';

/** Returns `sharePost(mediaIndex?)`. An exclusive post shares its link; a free one also offers its file. */
export function useShareMenu(post) {
  const { mutate: openShareSheet } = useSharePost();

  function shareFile(mediaItem) {
    showToast('Getting the file ready…');
    openShareSheet({ post, mediaItem });
  }

  return function sharePost(mediaIndex) {
    if (post.access === 'exclusive') return openShareSheet({ post });

    const mediaItem = post.media[mediaIndex ?? 0];
    const qualifier = mediaIndex === undefined && post.media.length > 1 ? 'first ' : '';
    return showActionMenu({
      actions: [
        { label: 'Share link', icon: Link, onPress: () => openShareSheet({ post }) },
        {
          label: `Share ${qualifier}${MEDIA_TYPE_NOUNS[mediaItem.type]}`,
          icon: Download,
          onPress: () => shareFile(mediaItem),
        },
      ],
    });
  };
}
