import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { TextField } from '../TextField';

/** A multiline field with a picture of what it describes. */
export function ThumbnailField({ thumbnail, ...fieldProps }) {
  return (
    <TextField
      multiline
      leading={<View style={styles.thumbnail}>{thumbnail}</View>}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignSelf: 'flex-start',
    marginTop: spacing.md,
    marginLeft: -spacing.xs,
    marginRight: spacing.xs,
  },
});
