import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Stop, Text } from 'react-native-svg';
import { colors, spacing, typography } from '../theme';
import { Logo } from './Logo';

export function Wordmark() {
  const gradientId = useId();
  const { fontFamily, fontSize, lineHeight } = typography.hero;
  return (
    <View accessible role="img" aria-label="Fondly" style={styles.wordmark}>
      <Logo size={fontSize} />
      <Svg width={150} height={lineHeight}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={colors.accent} />
            <Stop offset="1" stopColor={colors.credit} />
          </LinearGradient>
        </Defs>
        <Text y={38} fontFamily={fontFamily} fontSize={fontSize} fill={`url(#${gradientId})`}>
          Fondly
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
