import { LinearGradient } from 'expo-linear-gradient';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { PressableScale } from '../PressableScale';

const RING_SIZE = 64;
const RING_WIDTH = 2.5;
const SEEN_COLORS = [colors.border, colors.border];

/** `state` is `unseen`, `seen`, or `empty` for the viewer's own ring before their first story. */
export function StoryRing({ user, name, state, label, onPress }) {
  return (
    <PressableScale aria-label={label} onPress={onPress} style={styles.item}>
      <View>
        <LinearGradient
          colors={state === 'unseen' ? gradients.brand : SEEN_COLORS}
          start={[0, 0]}
          end={[1, 1]}
          style={styles.ring}
        >
          <View style={[styles.ring, styles.gap]}>
            <Avatar user={user} size={RING_SIZE - 4 * RING_WIDTH} />
          </View>
        </LinearGradient>
        {state === 'empty' && (
          <View style={styles.plus}>
            <Plus size={14} strokeWidth={3} color={colors.white} />
          </View>
        )}
      </View>
      <AppText
        variant="badge"
        color={state === 'unseen' ? 'text' : 'textMuted'}
        align="center"
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  item: { width: RING_SIZE + spacing.sm, alignItems: 'center', gap: spacing.xs },
  name: { minWidth: RING_SIZE + spacing.lg },
  ring: { padding: RING_WIDTH, borderRadius: radii.full },
  gap: { backgroundColor: colors.background },
  plus: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 3,
    backgroundColor: colors.primary,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
  },
});
