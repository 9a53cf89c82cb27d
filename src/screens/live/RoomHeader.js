import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { BackButton } from '../../components/BackButton';
import { ViewerCountButton } from '../../components/live/ViewerCountButton';
import { PressableScale } from '../../components/PressableScale';
import { useMemberMenu } from '../../hooks/live/useMemberMenu';
import { sizes, spacing } from '../../theme';
import { EndButton } from './EndButton';

export function RoomHeader({ card, room, subtitle }) {
  const navigation = useNavigation();
  const openMemberMenu = useMemberMenu(room);
  const { sessionId, joinId } = room;

  return (
    <View style={styles.header}>
      <PressableScale
        aria-label={`${card.host.displayName}: ${card.title}`}
        disabled={room.isHost}
        onPress={() => openMemberMenu(card.host)}
        style={styles.host}
      >
        <Avatar user={card.host} size={40} />
        <View style={styles.text}>
          <AppText variant="barCaption" align="left" numberOfLines={1}>
            {card.host.displayName}
          </AppText>
          <AppText variant="badge" weight="semibold" align="left" numberOfLines={1}>
            {subtitle}
          </AppText>
        </View>
      </PressableScale>
      <ViewerCountButton
        type={card.type}
        count={room.viewerCount}
        onPress={() => navigation.navigate('SessionViewers', { sessionId, joinId })}
      />
      {room.isHost ? (
        <EndButton card={card} />
      ) : (
        <BackButton icon={X} label="Leave" variant="overlay" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
  host: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
});
