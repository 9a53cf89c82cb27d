import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';

/** Sets a user's text apart from the app's own. Renders nothing for an empty text. */
export function Quote({ label, text, numberOfLines }) {
  if (!text) return null;
  return (
    <View style={styles.quote}>
      {Boolean(label) && (
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      )}
      <AppText numberOfLines={numberOfLines}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.border },
});
