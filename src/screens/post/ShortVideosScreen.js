import { MediaScreenLayout } from '../../components/post/MediaScreenLayout';
import { MediaSkeleton } from '../../components/post/MediaSkeleton';
import { usePost } from '../../hooks/playback/postQueries';
import { CreditBalance } from './CreditBalance';
import { PostQueryView } from './PostQueryView';
import { ShortVideoPager } from './ShortVideoPager';

export function ShortVideosScreen({ route: { params } }) {
  const query = usePost(params.postId);
  return (
    <MediaScreenLayout headerRight={<CreditBalance />}>
      <PostQueryView query={query} skeleton={<MediaSkeleton />}>
        {(post) => <ShortVideoPager firstPost={post} source={params.source} />}
      </PostQueryView>
    </MediaScreenLayout>
  );
}
