import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { describeMediaItem, getFrameAspectRatio } from '../../utils/postDisplay';
import { Badge } from '../Badge';
import { HorizontalPager } from './HorizontalPager';
import { PostImage } from './PostImage';

/** Shows the feed-size images. `onPress` receives the index of the tapped one. */
export function ImageCarousel({ post, onPress }) {
  const [index, setIndex] = useState(0);
  const { media } = post;
  const frameStyle = { aspectRatio: getFrameAspectRatio(post) };

  const renderImage = (imageIndex) => (
    <Pressable
      role="button"
      aria-label={describeMediaItem(post, imageIndex)}
      onPress={() => onPress(imageIndex)}
      style={styles.page}
    >
      <PostImage post={post} link={media[imageIndex].feed} hasPreview={imageIndex === 0} />
    </Pressable>
  );

  if (media.length === 1) return <View style={frameStyle}>{renderImage(0)}</View>;
  return (
    <View style={frameStyle}>
      <HorizontalPager
        pageCount={media.length}
        index={index}
        onIndexChange={setIndex}
        renderPage={renderImage}
      />
      <Badge label={`${index + 1}/${media.length}`} tone="overlay" style={styles.counter} />
      <View pointerEvents="none" style={styles.dots}>
        {media.map((item, dotIndex) => (
          <View key={item.feed.key} style={[styles.dot, dotIndex === index && styles.activeDot]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.surfaceRaised },
  counter: { position: 'absolute', top: spacing.md, right: spacing.md },
  dots: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    padding: 6,
    backgroundColor: colors.scrimLight,
    borderRadius: radii.full,
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.white,
    opacity: 0.5,
  },
  activeDot: { width: 16, opacity: 1 },
});
