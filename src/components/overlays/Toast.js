import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

export function Toast({ message, isError }) {
  const insets = useSafeAreaInsets();
  const Icon = isError ? CircleAlert : CircleCheck;
  const toast = (
    <Card role="alert" style={[styles.toast, { top: insets.top + spacing.sm }]}>
      <Icon size={sizes.iconMedium} color={isError ? colors.danger : colors.earnings} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
    </Card>
  );

  // On iOS a sheet is presented above the root view.
  if (Platform.OS !== 'ios') return toast;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
