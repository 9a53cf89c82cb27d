import { Text } from 'react-native';
import { colors, fontFamilies, MAX_FONT_SCALE, maxFontScales, typography } from '../theme';

/** `variant`, `color` and `weight` are keys of `typography`, `colors` and `fontFamilies`. */
export function AppText({ variant = 'body', color = 'text', weight, align, style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        align && { textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...props}
    />
  );
}
