import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { BackButton } from '../BackButton';
import { ConnectionBanner } from '../ConnectionBanner';
import { RoomLayout } from './RoomLayout';

/** The frame of a session that the user is not inside. `actions` stay pinned below the children. */
export function CoverLayout({ host, actions, children }) {
  return (
    <RoomLayout host={host}>
      <View style={styles.header}>
        <BackButton icon={X} label="Close" variant="overlay" />
      </View>
      <ConnectionBanner />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      <View style={styles.actions}>{actions}</View>
    </RoomLayout>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
  },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
