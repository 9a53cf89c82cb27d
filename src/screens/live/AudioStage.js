import Headphones from 'lucide-react-native/icons/headphones';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { MemberTile } from '../../components/live/MemberTile';
import { RoomStatus } from '../../components/live/RoomStatus';
import { Section } from '../../components/Section';
import { useMemberMenu } from '../../hooks/live/useMemberMenu';
import { useBecomeListener } from '../../hooks/live/useRoomActions';
import { useSpeakingUserIds } from '../../hooks/live/useSpeakingUserIds';
import { spacing } from '../../theme';
import { formatQuantity } from '../../utils/format';

/** The title, speakers and listeners of an audio room. */
export function AudioStage({ room, member, media }) {
  const speakingUserIds = useSpeakingUserIds(room.joinId, media.listSpeakingUserIds);
  const openMemberMenu = useMemberMenu(room);
  const demotion = useBecomeListener(room.sessionId);

  const renderTiles = (members) => (
    <View style={styles.tiles}>
      {members.map((item) => (
        <MemberTile
          key={item.id}
          member={item}
          isSpeaking={!item.isMuted && speakingUserIds.includes(item.id)}
          onPress={item.id === member.id ? undefined : () => openMemberMenu(item)}
        />
      ))}
    </View>
  );

  return (
    <ScrollView style={styles.stage} contentContainerStyle={styles.content}>
      <AppText variant="barTitle" role="heading">
        {room.session.title}
      </AppText>
      <RoomStatus status={media.status} />
      {renderTiles(room.speakers)}
      {member.role === 'speaker' && (
        <Button
          label="Stop speaking"
          icon={Headphones}
          variant="secondary"
          isCompact
          isLoading={demotion.isPending}
          onPress={() => demotion.mutate()}
          style={styles.stopButton}
        />
      )}
      <Section title={getListenersTitle(room.listeners)}>
        {room.listeners.length > 0 ? (
          renderTiles(room.listeners)
        ) : (
          <AppText color="textMuted">People who join to listen show up here.</AppText>
        )}
      </Section>
    </ScrollView>
  );
}

function getListenersTitle(listeners) {
  const raisedCount = listeners.filter(({ handRaised }) => handRaised).length;
  return raisedCount > 0
    ? `Listeners · ${formatQuantity(raisedCount, 'raised hand')}`
    : 'Listeners';
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, flexShrink: 1, flexBasis: '25%' },
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  stopButton: { alignSelf: 'flex-start' },
});
