import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { CreditPill } from '../../components/CreditPill';
import { SessionBadges } from '../../components/live/SessionBadges';
import { useAvailableCredits } from '../../hooks/useWallet';
import { sizes, spacing } from '../../theme';
import { formatQuantity } from '../../utils/format';

/** The session's state and love total, and a viewer's balance. */
export function RoomBadges({ room: { session, isHost } }) {
  const navigation = useNavigation();
  const credits = useAvailableCredits();
  return (
    <View style={styles.row}>
      <View style={styles.badges}>
        <SessionBadges session={session} />
        <Badge icon={Heart} label={formatQuantity(session.loveCount, 'love')} tone="overlay" />
      </View>
      {!isHost && <CreditPill credits={credits} onPress={() => navigation.navigate('LoveStore')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
