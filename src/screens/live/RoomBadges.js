import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { SessionBadges } from '../../components/live/SessionBadges';
import { sizes, spacing } from '../../theme';
import { formatCount, formatQuantity } from '../../utils/format';
import { CreditBalance } from '../post/CreditBalance';

/** The session's state and love total, and a viewer's balance. */
export function RoomBadges({ room: { session, isHost } }) {
  return (
    <View style={styles.row}>
      <View style={styles.badges}>
        <SessionBadges session={session} />
        <View accessible aria-label={formatQuantity(session.loveCount, 'love')}>
          <Badge icon={Heart} label={formatCount(session.loveCount)} tone="overlay" />
        </View>
      </View>
      {!isHost && <CreditBalance />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
