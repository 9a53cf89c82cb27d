import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { colors } from '../../theme';

/** Covers every screen with a scrim that dismisses on a tap or on Android's back button. */
export function ModalLayer({ onDismiss, style, children }) {
  const content = (
    <View aria-modal onAccessibilityEscape={onDismiss} style={[styles.layer, style]}>
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );

  // iOS cannot present a Modal from the root while a sheet is presented.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, backgroundColor: colors.scrim } });
