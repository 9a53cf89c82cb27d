import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { HostAvatar } from '../../components/live/HostAvatar';
import { PressableScale } from '../../components/PressableScale';
import { colors, spacing } from '../../theme';
import { getFirstName } from '../../utils/sessionStatus';

export function LiveSessionBubble({ session: { id, host, title, type } }) {
  const navigation = useNavigation();
  return (
    <PressableScale
      aria-label={`${host.displayName} is live: ${title}`}
      onPress={() => navigation.navigate('Session', { sessionId: id })}
      style={styles.bubble}
    >
      <View style={styles.avatar}>
        <HostAvatar user={host} size={64} />
        <Badge
          label="LIVE"
          icon={type === 'audio' && AudioLines}
          tone="live"
          style={styles.badge}
        />
      </View>
      <AppText variant="badge" weight="semibold" numberOfLines={1}>
        {getFirstName(host.displayName)}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  bubble: { width: 72, alignItems: 'center', gap: spacing.xs },
  avatar: { alignItems: 'center' },
  badge: {
    position: 'absolute',
    bottom: -spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 0,
    borderWidth: 2,
    borderColor: colors.background,
  },
});
