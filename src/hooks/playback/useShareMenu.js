import Download from 'lucide-react-native/icons/download';
import Link from 'lucide-react-native/icons/link';
import { showActionMenu, showToast } from '../overlays';
import { useSharePost } from './postMutations';

const FILE_NOUNS = { image: 'photo', video: 'video', audio: 'audio' };

/** Returns `sharePost(mediaIndex?)`. An exclusive post shares its link; a free one also offers its file. */
export function useShareMenu(post) {
  const { mutate: share } = useSharePost();

  function shareFile(mediaItem) {
    showToast('Getting the file ready…');
    share({ post, mediaItem });
  }

  return function sharePost(mediaIndex) {
    if (post.access === 'exclusive') return share({ post });

    const mediaItem = post.media[mediaIndex ?? 0];
    const qualifier = mediaIndex === undefined && post.media.length > 1 ? 'first ' : '';
    return showActionMenu({
      actions: [
        { label: 'Share link', icon: Link, onPress: () => share({ post }) },
        {
          label: `Share ${qualifier}${FILE_NOUNS[mediaItem.type]}`,
          icon: Download,
          onPress: () => shareFile(mediaItem),
        },
      ],
    });
  };
}
