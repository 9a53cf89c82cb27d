import { Image } from 'expo-image';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, radii } from '../../theme';
import { createCenteredCrop, getCropAspect, moveCrop, zoomCrop } from '../../utils/publishing/crop';

const ACCESSIBILITY_MOVES = {
  'Move left': [-0.1, 0],
  'Move right': [0.1, 0],
  'Move up': [0, -0.1],
  'Move down': [0, 0.1],
};

/** Shows `crop` of an image of `size` as large as `bounds` allow. A drag moves it and a pinch zooms it. */
export function CropFrame({ uri, size, crop, bounds, onChange }) {
  const aspect = getCropAspect(size, crop);
  const frameWidth = Math.min(bounds.width, bounds.height * aspect);
  const frameHeight = frameWidth / aspect;
  // The image is laid out at its unzoomed size, so that only the transform changes with the crop.
  const unzoomedCrop = createCenteredCrop(size, aspect);
  const imageWidth = frameWidth / unzoomedCrop.width;
  const imageHeight = frameHeight / unzoomedCrop.height;

  const liveCrop = useSharedValue(crop);
  useEffect(() => liveCrop.set(crop), [liveCrop, crop]);

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      liveCrop.set(moveCrop(liveCrop.get(), -changeX / frameWidth, -changeY / frameHeight));
    })
    .onEnd(() => scheduleOnRN(onChange, liveCrop.get()));
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => liveCrop.set(zoomCrop(liveCrop.get(), scaleChange)))
    .onEnd(() => scheduleOnRN(onChange, liveCrop.get()));

  const imageStyle = useAnimatedStyle(() => {
    const { x, y, width } = liveCrop.get();
    const scale = frameWidth / width / imageWidth;
    const translation = [
      { translateX: -x * imageWidth * scale },
      { translateY: -y * imageHeight * scale },
    ];
    return { transform: [...translation, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View
        accessible
        role="img"
        aria-label="Crop area"
        accessibilityActions={Object.keys(ACCESSIBILITY_MOVES).map((name) => ({
          name,
          label: name,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(moveCrop(crop, ...ACCESSIBILITY_MOVES[nativeEvent.actionName]))
        }
        style={[styles.frame, { width: frameWidth, height: frameHeight }]}
      >
        <Animated.View
          style={[styles.image, { width: imageWidth, height: imageHeight }, imageStyle]}
        >
          <Image source={uri} contentFit="fill" style={StyleSheet.absoluteFill} />
        </Animated.View>
        <View style={[styles.guide, styles.columnGuide]} />
        <View style={[styles.guide, styles.rowGuide]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Transparent areas are published as white.
  frame: { overflow: 'hidden', backgroundColor: colors.white, borderRadius: radii.media },
  image: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
  guide: { position: 'absolute', borderColor: colors.glass, pointerEvents: 'none' },
  columnGuide: {
    top: 0,
    bottom: 0,
    left: '33.3%',
    right: '33.3%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  rowGuide: {
    left: 0,
    right: 0,
    top: '33.3%',
    bottom: '33.3%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
});
