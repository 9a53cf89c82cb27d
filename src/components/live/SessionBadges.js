import AudioLines from 'lucide-react-native/icons/audio-lines';
import Lock from 'lucide-react-native/icons/lock';
import Video from 'lucide-react-native/icons/video';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Badge } from '../Badge';

const TYPE_ICONS = { video: Video, audio: AudioLines };
const TYPE_LABELS = { video: 'Livestream', audio: 'Audio room' };

export function SessionBadges({ session: { type, state, access }, style }) {
  const isLive = state === 'live';
  return (
    <View style={[styles.badges, style]}>
      <Badge
        icon={TYPE_ICONS[type]}
        label={isLive ? 'LIVE' : TYPE_LABELS[type]}
        tone={isLive ? 'live' : 'neutral'}
      />
      {access === 'exclusive' && <Badge icon={Lock} label="Exclusive" tone="credit" />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
});
