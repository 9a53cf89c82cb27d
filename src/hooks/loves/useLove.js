import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getLoveActionId, queueLove, useOwnLovesStore } from '../../stores/loveActions';
import { useOfflineQueueStore } from '../../stores/offlineQueueStore';
import { showErrorToast } from '../../stores/overlayStore';

/** Subscribes to this post's love only, so a love or a wallet change renders no other card. */
export function useLove(post) {
  const navigation = useNavigation();
  const findOwnLove = ({ loves }) => loves.find(({ postId }) => postId === post.id);
  const ownLove = useOwnLovesStore(findOwnLove);
  const isPending = useOfflineQueueStore(({ actions }) =>
    actions.some(({ id, isDelayed }) => isDelayed && id === getLoveActionId(post.id)),
  );

  /** Returns whether a credit was spent. Without a credit it opens the Love Store. */
  function sendLove() {
    // Read from the store, because a second tap can arrive before the next render.
    if (post.isLoved || findOwnLove(useOwnLovesStore.getState())) return false;
    try {
      const isQueued = queueLove(post);
      if (isQueued) impactAsync(ImpactFeedbackStyle.Light);
      else navigation.navigate('LoveStore');
      return isQueued;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  return {
    isLoved: post.isLoved || ownLove !== undefined,
    loveCount: Math.max(post.loveCount, ownLove?.loveCount ?? Number(post.isLoved)),
    isPending,
    sendLove,
  };
}
