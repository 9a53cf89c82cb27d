import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { describeMediaItem } from '../../utils/postDisplay';
import { PostImage } from './PostImage';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Shows one full-size image in a frame of `size`, with pinch, double-tap and pan. */
export function ZoomableImage({ post, index, size, isZoomed, onZoomChange }) {
  const { full, width, height } = post.media[index];
  const fitScale = Math.min(size.width / width, size.height / height);
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Returns the zoom at `scale` that keeps the focal point still, without panning past an edge. */
  function getZoom(scale, focalX, focalY, panX = 0, panY = 0) {
    'worklet';
    const current = zoom.get();
    const getOffset = (offset, focal, frameLength, imageLength) => {
      const maxOffset = Math.max(0, (imageLength * fitScale * scale - frameLength) / 2);
      const focalOffset = focal - frameLength / 2;
      const scaledOffset = focalOffset + ((offset - focalOffset) * scale) / current.scale;
      return clamp(scaledOffset, -maxOffset, maxOffset);
    };
    return {
      scale,
      x: getOffset(current.x + panX, focalX, size.width, width),
      y: getOffset(current.y + panY, focalY, size.height, height),
    };
  }

  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(onZoomChange, true))
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(getZoom(clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(getZoom(zoom.get().scale, 0, 0, changeX, changeY));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(getZoom(scale, x, y)));
      scheduleOnRN(onZoomChange, scale > 1);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
      <View accessible role="img" aria-label={describeMediaItem(post, index)} style={styles.frame}>
        <Animated.View style={[styles.image, zoomStyle]}>
          <PostImage
            post={post}
            link={full}
            hasPreview={index === 0}
            contentFit="contain"
            allowDownscaling={false}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, image: { flex: 1 } });
