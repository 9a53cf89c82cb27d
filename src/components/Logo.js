import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../theme';
import { CENT_PATH, HEART_PATH, RIM_TRANSFORM } from '../theme/logoShape';

/** The heart coin. It is also the symbol for love credits. */
export function Logo({ size = 24 }) {
  const gradientId = useId();
  const strokeProps = { fill: 'none', stroke: colors.background, strokeLinecap: 'round' };
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0.1" stopColor={colors.accent} />
          <Stop offset="0.9" stopColor={colors.credit} />
        </LinearGradient>
      </Defs>
      <Path d={HEART_PATH} fill={`url(#${gradientId})`} />
      <Path
        d={HEART_PATH}
        transform={RIM_TRANSFORM}
        {...strokeProps}
        strokeWidth={2.5}
        opacity={0.25}
      />
      <Path d={CENT_PATH} {...strokeProps} strokeWidth={6.5} />
    </Svg>
  );
}
