import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { recordPostView } from '../discovery/recordPostView';
import { usePost } from './postQueries';

/** Loads a post. On the first response it records the view, and opens Subscribe for a locked post. */
export function usePostDetail(postId, source = 'other') {
  const navigation = useNavigation();
  const query = usePost(postId);
  const hasOpened = useRef(false);
  const post = query.isSuccess && query.isFetchedAfterMount ? query.data : undefined;

  useEffect(() => {
    if (!post || hasOpened.current) return;
    hasOpened.current = true;
    if (post.status === 'published') recordPostView(post.id, source);
    if (post.isLocked && navigation.isFocused()) {
      navigation.navigate('Subscribe', { creatorId: post.author.id, postId: post.id });
    }
  }, [navigation, post, source]);

  return query;
}
