import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatCount } from '../../utils/format';
import { formatStartTime } from '../../utils/scheduleOptions';
import { AppText } from '../AppText';
import { PressableScale } from '../PressableScale';
import { HostAvatar } from './HostAvatar';
import { SessionBadges } from './SessionBadges';

const AUDIENCE_VERBS = { video: 'watching', audio: 'listening' };

export function SessionRow({ session, now, onPress, style }) {
  const isLive = session.state === 'live';
  const detail = isLive
    ? `${formatCount(session.viewerCount)} ${AUDIENCE_VERBS[session.type]}`
    : formatStartTime(session.scheduledAt, now);
  return (
    <PressableScale onPress={onPress} style={[styles.row, style]}>
      <HostAvatar user={session.host} size={56} isLive={isLive} />
      <View style={styles.text}>
        <SessionBadges session={session} />
        <AppText weight="bold" numberOfLines={2}>
          {session.title}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.name}>
            {session.host.displayName}
          </AppText>
          <AppText variant="caption" color={isLive ? 'accent' : 'credit'}>
            {detail}
          </AppText>
        </View>
      </View>
      <ChevronRight size={sizes.iconMedium} color={colors.textMuted} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1, gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  name: { flexShrink: 1 },
});
