import { useState } from 'react';
import { Badge } from '../../components/Badge';
import { MediaScreenLayout } from '../../components/post/MediaScreenLayout';
import { MediaSkeleton } from '../../components/post/MediaSkeleton';
import { usePost } from '../../hooks/playback/postQueries';
import { ImagePager } from './ImagePager';
import { PostQueryView } from './PostQueryView';
import { ShareButton } from './ShareButton';

export function ImageViewerScreen({ route: { params } }) {
  const query = usePost(params.postId);
  const [index, setIndex] = useState(params.index);
  const post = query.isGone ? undefined : query.data;
  const imageCount = post?.media.length ?? 0;

  return (
    <MediaScreenLayout
      headerCenter={
        imageCount > 1 && <Badge label={`${index + 1} of ${imageCount}`} tone="overlay" />
      }
      headerRight={
        post?.status === 'published' && (
          <ShareButton post={post} mediaIndex={index} variant="overlay" />
        )
      }
    >
      <PostQueryView query={query} skeleton={<MediaSkeleton isPhoto />}>
        {() => <ImagePager post={post} index={index} onIndexChange={setIndex} />}
      </PostQueryView>
    </MediaScreenLayout>
  );
}
