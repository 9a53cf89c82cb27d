import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { colors, radii } from '../../theme';
import { AppText } from '../AppText';

const FLOAT_DISTANCE = 30;
const FLOAT_LABEL_WIDTH = 80;

/** `progress` is a shared value. From 0 to 1 the heart pops and "+1¢" floats away; 1 is at rest. */
export function LoveHeart({ size, color, isLoved, isPending, progress }) {
  const heartStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(progress.get(), [0, 0.15, 0.3, 0.4, 1], [0.7, 1.35, 0.92, 1, 1]) },
    ],
  }));
  const labelStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.7, 1], [0, 1, 1, 0]),
    transform: [{ translateY: -FLOAT_DISTANCE * progress.get() }],
  }));

  return (
    <View aria-hidden style={styles.frame}>
      <Animated.View style={heartStyle}>
        <Heart
          size={size}
          color={isLoved ? colors.accent : colors[color]}
          fill={isLoved ? colors.accent : 'none'}
          fillOpacity={isPending ? 0.35 : 1}
        />
      </Animated.View>
      {isPending && (
        <View style={styles.pendingMark}>
          <Clock size={12} strokeWidth={3} color={colors.credit} />
        </View>
      )}
      {isLoved && (
        <Animated.View style={[styles.floatingLabel, labelStyle]}>
          <AppText variant="badge" color="credit" style={styles.amount}>
            +1¢
          </AppText>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center' },
  pendingMark: {
    position: 'absolute',
    right: -4,
    bottom: -3,
    padding: 1,
    backgroundColor: colors.background,
    borderRadius: radii.full,
  },
  floatingLabel: {
    position: 'absolute',
    top: -14,
    width: FLOAT_LABEL_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  amount: { paddingHorizontal: 6, backgroundColor: colors.scrim, borderRadius: radii.full },
});
