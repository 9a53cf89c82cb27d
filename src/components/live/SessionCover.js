import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { BackButton } from '../BackButton';
import { ConnectionBanner } from '../ConnectionBanner';
import { HostAvatar } from './HostAvatar';
import { RoomLayout } from './RoomLayout';
import { SessionBadges } from './SessionBadges';

/** Presents a session that the user is not inside: its host and title, a status, and `actions`. */
export function SessionCover({ card, title, message, actions, children }) {
  return (
    <RoomLayout>
      <View style={styles.header}>
        <BackButton icon={X} label="Close" variant="overlay" />
      </View>
      <ConnectionBanner />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.identity}>
          <HostAvatar user={card.host} size={96} isLive={card.state === 'live'} />
          <AppText variant="label" color="textMuted" align="center">
            {card.host.displayName}
          </AppText>
          <AppText variant="button" align="center">
            {card.title}
          </AppText>
          <SessionBadges session={card} style={styles.badges} />
        </View>
        <View aria-live="polite" style={styles.status}>
          <AppText variant="title" role="heading" align="center">
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText color="textMuted" align="center">
              {message}
            </AppText>
          )}
        </View>
        {children}
      </ScrollView>
      <View style={styles.actions}>{actions}</View>
    </RoomLayout>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  identity: { alignItems: 'center', gap: spacing.sm },
  badges: { justifyContent: 'center' },
  status: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
