import { StyleSheet } from 'react-native';
import { MediaImage } from '../MediaImage';

/** Fills its parent with one of a post's image links, over the post's preview. */
export function PostImage({ post, link, hasPreview = true, ...props }) {
  return (
    <MediaImage
      link={link}
      preview={hasPreview ? post.preview : undefined}
      isExclusive={post.access === 'exclusive'}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
