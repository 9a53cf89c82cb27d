import Heart from 'lucide-react-native/icons/heart';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ChatField } from '../../components/live/ChatField';
import { RisingHearts } from '../../components/live/RisingHearts';
import { useSendMessage } from '../../hooks/live/useChat';
import { useReceivedLoveBatches, useSendLiveLove } from '../../hooks/live/useLiveLoves';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { spacing } from '../../theme';
import { ChatMuteButton } from './ChatMuteButton';

/** The bar at the bottom of a room. `children` are further controls beside the field. */
export function ChatComposer({ room, member, children }) {
  const [draft, setDraft] = useState('');
  const { tapCount, sendLove } = useSendLiveLove(room.sessionId);
  const loveBatches = useReceivedLoveBatches(room, member.joinedAt);
  const sending = useSendMessage(room.sessionId, member, {
    onError: (text) => setDraft((current) => `${text} ${current}`.trimEnd()),
  });
  // Leaving already asks the host a question.
  useDiscardConfirmation(!room.isHost && draft.trim() !== '');

  function sendDraft() {
    sending.mutate(draft.trim());
    setDraft('');
  }

  return (
    <View style={styles.bar}>
      <ChatField
        value={draft}
        mutedLabel={getMutedLabel(room, member)}
        onChange={setDraft}
        onSend={sendDraft}
      />
      {children}
      <View>
        <RisingHearts tapCount={tapCount} batches={loveBatches} />
        {room.isHost ? (
          <ChatMuteButton room={room} />
        ) : (
          <IconButton
            icon={Heart}
            label="Send a love"
            variant="primary"
            color="white"
            isFilled
            onPress={sendLove}
          />
        )}
      </View>
    </View>
  );
}

function getMutedLabel({ session, isHost }, member) {
  if (member.isChatMuted) return 'You’re muted';
  return session.isChatMuted && !isHost ? 'Chat is muted' : undefined;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
});
