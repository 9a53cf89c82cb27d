import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../theme';
import { KIND_PRESENTATION } from './kindPresentation';

/** A square that shows the icon of `kind` until `children` cover it with a picture. */
export function ThumbnailFrame({ kind, size = 56, children }) {
  const Icon = KIND_PRESENTATION[kind].icon;
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Icon size={Math.max(sizes.icon, size / 4)} color={colors.accent} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.accentSurface,
    borderRadius: radii.control,
  },
});
