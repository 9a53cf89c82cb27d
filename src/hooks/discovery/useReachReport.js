import { useQuery } from '@tanstack/react-query';
import { getReachReport } from '../../services/feedService';
import { POSTS_QUERY_KEY } from '../../stores/postCache';

export function useReachReport(postId) {
  return useQuery({
    queryKey: [POSTS_QUERY_KEY, 'reach', postId],
    queryFn: () => getReachReport(postId),
    staleTime: 0,
  });
}
