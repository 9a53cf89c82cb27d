import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChatMessageRow } from '../../components/live/ChatMessageRow';
import { useChatMessages } from '../../hooks/live/useChat';
import { useMemberMenu } from '../../hooks/live/useMemberMenu';
import { useUserId } from '../../hooks/useAccount';
import { spacing } from '../../theme';

const NO_DIGESTS = [];

export function RoomChat({ room }) {
  const ownId = useUserId();
  const messages = useChatMessages(room);
  const openMemberMenu = useMemberMenu(room);
  const { hostId, hiddenWordDigests } = room.session;

  function renderMessage({ item: message }) {
    const { id, userId, displayName } = message;
    // A sender always sees their own message, so that chat does not reveal which words are hidden.
    const isExempt = userId === hostId || userId === ownId;
    const hasMenu = userId !== null && userId !== ownId;
    return (
      <ChatMessageRow
        message={message}
        avatarKey={room.members.find((member) => member.id === userId)?.avatarKey}
        isFromHost={userId === hostId}
        hiddenWordDigests={isExempt ? NO_DIGESTS : hiddenWordDigests}
        onPress={hasMenu ? () => openMemberMenu({ id: userId, displayName }, id) : undefined}
      />
    );
  }

  if (messages.length === 0) {
    return (
      <AppText variant="caption" style={styles.welcome}>
        {room.isHost ? 'Messages from your audience show up here.' : 'Say hello, and keep it kind.'}
      </AppText>
    );
  }
  return (
    <FlatList
      inverted
      aria-label="Chat"
      data={messages}
      renderItem={renderMessage}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  welcome: { paddingHorizontal: spacing.xs },
});
