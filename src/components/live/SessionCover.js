import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { TitledMessage } from '../TitledMessage';
import { CoverLayout } from './CoverLayout';
import { HostAvatar } from './HostAvatar';
import { SessionBadges } from './SessionBadges';

/** Presents a session that the user is not inside: its host and title, a status, and `actions`. */
export function SessionCover({ card, showsHost = true, title, message, actions, children }) {
  return (
    <CoverLayout host={card.host} actions={actions}>
      <View style={styles.centered}>
        {showsHost && (
          <>
            <HostAvatar user={card.host} size={96} isLive={card.state === 'live'} />
            <AppText
              variant="barCaption"
              weight="semibold"
              align="center"
              numberOfLines={1}
              style={styles.text}
            >
              {card.host.displayName}
            </AppText>
          </>
        )}
        <AppText variant="barLabel" align="center" style={styles.text}>
          {card.title}
        </AppText>
        <SessionBadges session={card} style={styles.badges} />
      </View>
      <View aria-live="polite" style={styles.centered}>
        <TitledMessage variant="title" title={title} message={message} />
      </View>
      {children}
    </CoverLayout>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', gap: spacing.sm },
  text: { alignSelf: 'stretch' },
  badges: { justifyContent: 'center' },
});
