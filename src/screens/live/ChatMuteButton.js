import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { IconButton } from '../../components/IconButton';
import { useSetChatMuted } from '../../hooks/live/useRoomActions';
import { showToast } from '../../hooks/overlays';

export function ChatMuteButton({ room }) {
  const { isChatMuted } = room.session;
  const { mutate, isPending } = useSetChatMuted(room.sessionId);
  const confirmation = isChatMuted ? 'Chat is open again.' : 'Chat is muted. Only you can write.';
  return (
    <IconButton
      icon={isChatMuted ? MessageCircleOff : MessageCircle}
      label={isChatMuted ? 'Unmute chat' : 'Mute chat'}
      variant={isChatMuted ? 'primary' : 'overlay'}
      isDisabled={isPending}
      onPress={() => mutate(!isChatMuted, { onSuccess: () => showToast(confirmation) })}
    />
  );
}
