import { StyleSheet } from 'react-native';
import { MediaImage } from '../MediaImage';
import { ThumbnailFrame } from './ThumbnailFrame';

/** Shows one media item of a post document that the user owns. */
export function PostThumbnail({ post, mediaIndex = 0 }) {
  const key = post.media[mediaIndex]?.feedKey;
  return (
    <ThumbnailFrame kind={post.kind}>
      {key && (
        <MediaImage
          link={{ key }}
          isExclusive={post.access === 'exclusive'}
          style={StyleSheet.absoluteFill}
        />
      )}
    </ThumbnailFrame>
  );
}
