import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { IconButton } from '../../components/IconButton';
import { CapturePrompt } from '../../components/live/CapturePrompt';
import { HostAvatar } from '../../components/live/HostAvatar';
import { MicrophoneButton } from '../../components/live/MicrophoneButton';
import { RoomLayout } from '../../components/live/RoomLayout';
import { RoomStatus } from '../../components/live/RoomStatus';
import { StreamVideo } from '../../components/live/StreamVideo';
import { useRoomMedia } from '../../hooks/live/useRoomMedia';
import { spacing } from '../../theme';
import { ChatComposer } from './ChatComposer';
import { RoomBadges } from './RoomBadges';
import { RoomChat } from './RoomChat';
import { RoomHeader } from './RoomHeader';

export function LiveRoom({ card, room, member, admission, initialFacingMode }) {
  const media = useRoomMedia({ room, member, admission, initialFacingMode });
  const { capture, hostStream, status } = media;
  const hasVideo = Boolean(hostStream) && status !== 'hostAway';
  const isMirrored = room.isHost && capture.facingMode === 'user';

  return (
    <RoomLayout
      host={card.host}
      video={hasVideo && <StreamVideo stream={hostStream} isMirrored={isMirrored} />}
    >
      <RoomHeader card={card} room={room} subtitle={card.title} />
      <RoomBadges room={room} />
      <ConnectionBanner />
      <Pressable accessible={false} tabIndex={-1} onPress={Keyboard.dismiss} style={styles.stage}>
        {!hasVideo && !room.isHost && <HostAvatar user={card.host} size={96} />}
        <RoomStatus status={status} />
      </Pressable>
      <View style={styles.overlay}>
        <View style={styles.chat}>
          <RoomChat room={room} />
        </View>
        {room.isHost && capture.stream && (
          <View style={styles.controls}>
            <IconButton
              icon={SwitchCamera}
              label="Flip camera"
              variant="overlay"
              onPress={capture.flipCamera}
            />
            <MicrophoneButton isMuted={media.isMuted} onPress={media.toggleMute} />
          </View>
        )}
      </View>
      <CapturePrompt capture={capture} />
      <ChatComposer room={room} member={member} />
    </RoomLayout>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    overflow: 'hidden',
  },
  overlay: { maxHeight: '38%', flexShrink: 1, flexDirection: 'row', paddingHorizontal: spacing.md },
  chat: { width: '82%', justifyContent: 'flex-end' },
  controls: { flex: 1, alignItems: 'flex-end', justifyContent: 'flex-end', gap: spacing.md },
});
