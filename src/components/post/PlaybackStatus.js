import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { AppText } from '../AppText';
import { Button } from '../Button';

/** Covers its parent with a spinner while media loads, or with its error and Retry. */
export function PlaybackStatus({ isLoading, error, onRetry }) {
  if (error) {
    return (
      <View pointerEvents="box-none" style={[StyleSheet.absoluteFill, styles.layer]}>
        <View pointerEvents="none" style={[StyleSheet.absoluteFill, styles.scrim]} />
        <AppText role="alert" variant="barLabel" weight="semibold" color="white" align="center">
          {getErrorMessage(error)}
        </AppText>
        <Button label="Retry" variant="secondary" isCompact onPress={onRetry} />
      </View>
    );
  }
  if (!isLoading) return null;
  return (
    <View pointerEvents="none" style={[StyleSheet.absoluteFill, styles.layer]}>
      <ActivityIndicator size="large" color={colors.white} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxl * 2,
  },
  scrim: { backgroundColor: colors.scrim },
});
