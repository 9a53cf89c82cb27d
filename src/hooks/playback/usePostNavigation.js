import { useNavigation } from '@react-navigation/native';

/** Returns the functions that open what a post links to. */
export function usePostNavigation(post, source) {
  const navigation = useNavigation();
  const postId = post.id;

  function openDetail(params) {
    navigation.navigate('PostDetail', { postId, source, ...params });
  }

  function openMedia() {
    const isPlayableShort = post.kind === 'short_video' && post.status === 'published';
    if (isPlayableShort && !post.isLocked) navigation.navigate('ShortVideos', { postId, source });
    else openDetail({ shouldPlay: true });
  }

  function openSubscribeSheet() {
    navigation.navigate('Subscribe', { creatorId: post.author.id, postId });
  }

  return {
    openDetail: () => openDetail(),
    openMedia,
    openSubscribeSheet,
    openAuthor: () => navigation.navigate('Profile', { userId: post.author.id }),
    openComments: () =>
      post.isLocked ? openSubscribeSheet() : navigation.navigate('Comments', { postId }),
  };
}
