import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { HorizontalPager } from '../../components/post/HorizontalPager';
import { LockedMedia } from '../../components/post/LockedMedia';
import { ZoomableImage } from '../../components/post/ZoomableImage';
import { usePostNavigation } from '../../hooks/playback/usePostNavigation';
import { CaptureBlock } from './CaptureBlock';

/** A post's full-size images. The viewer can lose access while they are open. */
export function ImagePager({ post, index, onIndexChange }) {
  const { openSubscribeSheet } = usePostNavigation(post);
  const [isZoomed, setIsZoomed] = useState(false);

  if (post.isLocked) {
    return (
      <LockedMedia post={post} onSubscribe={openSubscribeSheet} style={StyleSheet.absoluteFill} />
    );
  }
  return (
    <>
      <CaptureBlock post={post} />
      <HorizontalPager
        pageCount={post.media.length}
        index={index}
        isScrollEnabled={!isZoomed}
        onIndexChange={onIndexChange}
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
  );
}
