import Banknote from 'lucide-react-native/icons/banknote';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Radio from 'lucide-react-native/icons/radio';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Star from 'lucide-react-native/icons/star';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { tones } from '../../theme/tones';
import { Avatar } from '../Avatar';
import { IconTile } from '../IconTile';

const SIZE = 48;
const STACKED_AVATAR_SIZE = 34;

export const NOTIFICATION_SYMBOLS = {
  love: { icon: Heart, tone: 'accent' },
  comment: { icon: MessageCircle, tone: 'neutral' },
  follow: { icon: UserPlus, tone: 'earnings' },
  subscriber: { icon: Star, tone: 'credit' },
  live: { icon: Radio, tone: 'live' },
  removal: { icon: ShieldAlert, tone: 'danger' },
  report: { icon: Flag, tone: 'neutral' },
  payout: { icon: Banknote, tone: 'earnings' },
  billing: { icon: CreditCard, tone: 'credit' },
  account: { icon: UserRound, tone: 'neutral' },
  reminder: { icon: CalendarClock, tone: 'accent' },
};

/** Shows up to two actors with the symbol of `type`, or the symbol alone for a notice. */
export function NotificationAvatar({ type, actors }) {
  const { icon: Icon, tone } = NOTIFICATION_SYMBOLS[type];
  const [firstActor, secondActor] = actors;
  if (!firstActor) return <IconTile icon={Icon} tone={tone} size={SIZE} />;

  const { fill, content } = tones[tone];
  return (
    <View style={styles.frame}>
      {secondActor && <Avatar user={secondActor} size={STACKED_AVATAR_SIZE} style={styles.back} />}
      <Avatar
        user={firstActor}
        size={secondActor ? STACKED_AVATAR_SIZE : SIZE}
        style={secondActor && styles.front}
      />
      <View style={[styles.symbol, { backgroundColor: colors[fill] }]}>
        <Icon size={12} strokeWidth={2.75} color={colors[content]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, justifyContent: 'flex-end' },
  back: { position: 'absolute', top: 0, right: 0 },
  front: { borderWidth: 2, borderColor: colors.background },
  symbol: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 3,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
  },
});
