import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, gradients } from '../../theme';
import { HostBackdrop } from './HostBackdrop';

/** A full-bleed frame. `video` stays in place under scrims while the children rise with the keyboard. */
export function RoomLayout({ host, video, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.backdrop}>
        {video || <HostBackdrop host={host} />}
        {Boolean(video) && <LinearGradient colors={gradients.scrimTop} style={styles.topScrim} />}
        {Boolean(video) && (
          <LinearGradient colors={gradients.scrimBottom} style={styles.bottomScrim} />
        )}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  backdrop: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  topScrim: { position: 'absolute', top: 0, right: 0, left: 0, height: '28%' },
  bottomScrim: { position: 'absolute', right: 0, bottom: 0, left: 0, height: '60%' },
  content: { flex: 1 },
});
