import { StyleSheet, View } from 'react-native';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { CapturePrompt } from '../../components/live/CapturePrompt';
import { MicrophoneButton } from '../../components/live/MicrophoneButton';
import { RoomLayout } from '../../components/live/RoomLayout';
import { useRoomMedia } from '../../hooks/live/useRoomMedia';
import { showToast } from '../../hooks/overlays';
import { colors, spacing } from '../../theme';
import { AudioStage } from './AudioStage';
import { ChatComposer } from './ChatComposer';
import { HandButton } from './HandButton';
import { RoomBadges } from './RoomBadges';
import { RoomChat } from './RoomChat';
import { RoomHeader } from './RoomHeader';
import { SpeakerInvitation } from './SpeakerInvitation';

export function AudioRoom({ card, room, member, admission }) {
  const media = useRoomMedia({ room, member, admission });
  const explainHostMute = () => showToast('The host muted you. They can let you unmute again.');

  return (
    <RoomLayout host={card.host}>
      <RoomHeader card={card} room={room} subtitle={`@${card.host.handle}`} />
      <RoomBadges room={room} />
      <ConnectionBanner />
      <AudioStage room={room} member={member} media={media} />
      <View style={styles.chat}>
        <RoomChat room={room} />
      </View>
      {member.isInvited && <SpeakerInvitation sessionId={card.id} />}
      <CapturePrompt capture={media.capture} />
      <ChatComposer room={room} member={member}>
        {member.role === 'listener' ? (
          <HandButton sessionId={card.id} isRaised={member.handRaised} />
        ) : (
          <MicrophoneButton
            isMuted={media.isMuted}
            onPress={member.isMutedByHost ? explainHostMute : media.toggleMute}
          />
        )}
      </ChatComposer>
    </RoomLayout>
  );
}

const styles = StyleSheet.create({
  chat: {
    maxHeight: '30%',
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
