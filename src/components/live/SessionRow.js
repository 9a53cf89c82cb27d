import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/format';
import { formatStartTime } from '../../utils/scheduleOptions';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { HostAvatar } from './HostAvatar';
import { SessionBadges } from './SessionBadges';

const AUDIENCE_VERBS = { video: 'watching', audio: 'listening' };

export function SessionRow({ session, now, onPress, style }) {
  const isLive = session.state === 'live';
  const detail = isLive
    ? `${formatCount(session.viewerCount)} ${AUDIENCE_VERBS[session.type]}`
    : formatStartTime(session.scheduledAt, now);
  return (
    <ListRow
      leading={<HostAvatar user={session.host} size={56} isLive={isLive} />}
      title={session.title}
      onPress={onPress}
      style={style}
    >
      <View style={styles.details}>
        <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.name}>
          {session.host.displayName}
        </AppText>
        <AppText variant="caption" color={isLive ? 'accent' : 'credit'}>
          {detail}
        </AppText>
      </View>
      <SessionBadges session={session} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginBottom: spacing.xs,
  },
  name: { flexShrink: 1 },
});
