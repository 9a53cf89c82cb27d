import Hand from 'lucide-react-native/icons/hand';
import MicOff from 'lucide-react-native/icons/mic-off';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { describeMember, getFirstName } from '../../utils/sessionStatus';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { PressableScale } from '../PressableScale';

const AVATAR_SIZES = { host: 68, speaker: 68, listener: 44 };

/** A member of an audio room, with a ring while they speak and a badge when muted or raising a hand. */
export function MemberTile({ member, isSpeaking = false, onPress }) {
  const { displayName, role, isMuted, handRaised } = member;
  const isListener = role === 'listener';
  const label = [displayName, describeMember(member), isSpeaking && 'Speaking'].filter(Boolean);

  return (
    <PressableScale
      aria-label={label.join(', ')}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.tile, isListener && styles.listenerTile]}
    >
      <View style={[styles.ring, isSpeaking && styles.speaking]}>
        <Avatar user={member} size={AVATAR_SIZES[role]} />
        {isMuted && (
          <View style={styles.badge}>
            <MicOff size={14} color={colors.text} />
          </View>
        )}
        {handRaised && (
          <View style={[styles.badge, styles.handBadge]}>
            <Hand size={14} color={colors.onCredit} />
          </View>
        )}
      </View>
      <AppText variant={isListener ? 'badge' : 'barCaption'} align="center" numberOfLines={1}>
        {getFirstName(displayName)}
      </AppText>
      {!isListener && (
        <AppText variant="badge" weight="semibold" color={role === 'host' ? 'credit' : 'textMuted'}>
          {role === 'host' ? 'Host' : 'Speaker'}
        </AppText>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { width: '33.33%', alignItems: 'center', paddingHorizontal: spacing.xs },
  listenerTile: { width: '25%' },
  ring: {
    marginBottom: 2,
    padding: 3,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.transparent,
  },
  speaking: { borderColor: colors.accent },
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: spacing.xs,
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
  },
  handBadge: { backgroundColor: colors.credit },
});
