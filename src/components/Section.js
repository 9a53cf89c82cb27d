import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

export function Section({ title, children, style }) {
  return (
    <View style={[styles.section, style]}>
      <AppText variant="overline" color="textMuted" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
