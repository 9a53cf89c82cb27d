import { useState } from 'react';
import { Badge } from '../../components/Badge';
import { HorizontalPager } from '../../components/post/HorizontalPager';
import { MediaScreenLayout } from '../../components/post/MediaScreenLayout';
import { ZoomableImage } from '../../components/post/ZoomableImage';
import { usePost } from '../../hooks/playback/postQueries';
import { CaptureBlock } from './CaptureBlock';
import { PostQueryView } from './PostQueryView';
import { ShareButton } from './ShareButton';

export function ImageViewerScreen({ route: { params } }) {
  const query = usePost(params.postId);
  const [index, setIndex] = useState(params.index);
  const [isZoomed, setIsZoomed] = useState(false);
  const imageCount = query.data?.media.length ?? 0;

  return (
    <MediaScreenLayout
      headerCenter={
        imageCount > 1 && <Badge label={`${index + 1} of ${imageCount}`} tone="overlay" />
      }
      headerRight={
        query.data?.status === 'published' && (
          <ShareButton post={query.data} mediaIndex={index} variant="overlay" />
        )
      }
    >
      <PostQueryView query={query} skeleton={null}>
        {(post) => (
          <>
            <CaptureBlock post={post} />
            <HorizontalPager
              pageCount={imageCount}
              index={index}
              isLocked={isZoomed}
              onIndexChange={setIndex}
              renderPage={(pageIndex, size) => (
                <ZoomableImage
                  post={post}
                  index={pageIndex}
                  size={size}
                  isZoomed={isZoomed}
                  onZoomChange={setIsZoomed}
                />
              )}
            />
          </>
        )}
      </PostQueryView>
    </MediaScreenLayout>
  );
}
