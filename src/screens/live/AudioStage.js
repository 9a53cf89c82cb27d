import Headphones from 'lucide-react-native/icons/headphones';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CaptureProblem } from '../../components/live/CaptureProblem';
import { MemberTile } from '../../components/live/MemberTile';
import { RoomStatus } from '../../components/live/RoomStatus';
import { Section } from '../../components/Section';
import { useMemberMenu } from '../../hooks/live/useMemberMenu';
import { useBecomeListener } from '../../hooks/live/useRoomActions';
import { useSpeakingUserIds } from '../../hooks/live/useSpeakingUserIds';
import { spacing } from '../../theme';

/** The title, speakers and listeners of an audio room. */
export function AudioStage({ room, member, media }) {
  const speakingUserIds = useSpeakingUserIds(room.joinId, media.listSpeakingUserIds);
  const openMemberMenu = useMemberMenu(room);
  const steppingDown = useBecomeListener(room.sessionId);

  const renderTiles = (members) => (
    <View style={styles.tiles}>
      {members.map((item) => (
        <MemberTile
          key={item.id}
          member={item}
          isSpeaking={!item.isMuted && speakingUserIds.includes(item.id)}
          onPress={() => openMemberMenu(item)}
        />
      ))}
    </View>
  );

  return (
    <ScrollView style={styles.stage} contentContainerStyle={styles.content}>
      <AppText variant="heading" role="heading">
        {room.session.title}
      </AppText>
      {media.capture.hasProblem ? (
        <CaptureProblem capture={media.capture} />
      ) : (
        <RoomStatus status={media.status} />
      )}
      {renderTiles(room.speakers)}
      {member.role === 'speaker' && (
        <Button
          label="Stop speaking"
          icon={Headphones}
          variant="secondary"
          isCompact
          isLoading={steppingDown.isPending}
          onPress={() => steppingDown.mutate()}
          style={styles.stepDown}
        />
      )}
      <Section title="Listeners">
        {room.listeners.length > 0 ? (
          renderTiles(room.listeners)
        ) : (
          <AppText color="textMuted">People who join to listen show up here.</AppText>
        )}
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  stepDown: { alignSelf: 'flex-start' },
});
