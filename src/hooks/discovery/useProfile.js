import { useMutation, useQuery } from '@tanstack/react-query';
import { Share } from 'react-native';
import {
  getProfile,
  listProfilePosts,
  replaceAvatar,
  updateProfile,
} from '../../services/profileService';
import { POSTS_QUERY_KEY, updateCachedPosts } from '../../stores/postCache';
import { queryClient } from '../../stores/queryClient';
import { showErrorToast } from '../overlays';
import { useOwnProfile, useUserId } from '../useAccount';
import { usePagedQuery } from '../usePagedQuery';
import { markFeedStale } from './useFeed';

export function useProfile({ userId, handle }) {
  return useQuery({
    queryKey: ['profile', { userId, handle }],
    queryFn: () => getProfile({ userId, handle }),
    staleTime: 0,
  });
}

export function useProfilePosts(userId, tab) {
  const ownId = useUserId();
  return usePagedQuery({
    queryKey: [POSTS_QUERY_KEY, 'profile', userId, tab],
    fetchPage: (cursor) => listProfilePosts(userId, tab, cursor),
    isPersisted: userId === ownId,
  });
}

/** Saves `{ displayName, bio, interests, photo }`. `photo` is null to remove the avatar, undefined to keep it. */
export function useSaveProfile() {
  const { id: userId, interests } = useOwnProfile();
  return useMutation({
    async mutationFn({ photo, ...fields }) {
      if (photo !== undefined) {
        const key = await replaceAvatar(photo);
        updateCachedAuthor(userId, { avatar: key && { key } });
      }
      await updateProfile(userId, fields);
      if (fields.interests.join() !== interests.join()) markFeedStale('forYou');
      updateCachedAuthor(userId, { displayName: fields.displayName });
    },
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: ['profile'] });
      queryClient.invalidateQueries({ queryKey: ['comments'] });
    },
  });
}

/** The server rewrites posts in the background, so a refetch could still return the old author. */
function updateCachedAuthor(userId, fields) {
  updateCachedPosts((post) =>
    post.author.id === userId ? { ...post, author: { ...post.author, ...fields } } : post,
  );
}

export function shareProfile({ displayName, handle }) {
  const message = `${displayName} on Fondly: fondly://profile/${handle}`;
  return Share.share({ message }).catch(showErrorToast);
}
