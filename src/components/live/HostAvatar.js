import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colors, gradients, radii } from '../../theme';
import { Avatar } from '../Avatar';

const RING_WIDTH = 2.5;
const LIVE_RING_COLORS = [colors.primary, colors.accent];

/** An avatar in a ring. `size` includes the ring. */
export function HostAvatar({ user, size, isLive = true }) {
  return (
    <LinearGradient colors={isLive ? LIVE_RING_COLORS : gradients.brand} style={styles.ring}>
      <Avatar user={user} size={size - 2 * RING_WIDTH} style={styles.avatar} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  ring: { padding: RING_WIDTH, borderRadius: radii.full },
  avatar: { borderWidth: RING_WIDTH, borderColor: colors.background },
});
