import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

const MIN_CONTENT_WIDTH = 190;

/** Shows `trailing` beside `children`, or on a line of its own when it is too wide, as with large text. */
export function WrappingRow({ trailing, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_CONTENT_WIDTH },
});
