import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

/** A centered heading in the typography `variant`, over an optional muted `message`. */
export function TitledMessage({ title, message, variant = 'heading' }) {
  return (
    <View style={styles.text}>
      <AppText variant={variant} align="center" role="heading">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ text: { width: '100%', maxWidth: 320, gap: spacing.xs } });
