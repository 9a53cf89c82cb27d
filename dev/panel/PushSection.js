import { useMutation, useQuery } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { AppText } from '../../src/components/AppText';
import { ChipRow } from '../../src/components/ChipRow';
import { ListRow } from '../../src/components/ListRow';
import { Section } from '../../src/components/Section';
import { useUserId } from '../../src/hooks/useAccount';
import { spacing } from '../../src/theme';

const SHOWN_MESSAGE_COUNT = 3;
const TEST_TYPES = ['follow', 'love', 'subscriber', 'comment', 'live'].map((type) => ({
  value: type,
  label: `Push: ${type}`,
}));

/** Sends test pushes, and stands in for the phone's notification tray. */
export function PushSection({ adapters: { push }, onClose }) {
  const userId = useUserId();
  const { data: messages = [], refetch } = useQuery({
    queryKey: ['devPushMessages'],
    queryFn: () => push.listMessages(),
    staleTime: 0,
    refetchInterval: 2000,
  });
  const sending = useMutation({ mutationFn: push.sendTestMessage, onSuccess: () => refetch() });
  if (!userId) return null;

  function openMessage(message) {
    onClose();
    push.openMessage(message);
  }

  return (
    <Section title="Push messages">
      <ChipRow
        options={TEST_TYPES}
        onChange={(type) => sending.mutate(type)}
        style={{ marginHorizontal: -spacing.gutter }}
      />
      {messages.length === 0 && (
        <AppText color="textMuted">Pushes to this device appear here. Tap one to open it.</AppText>
      )}
      {messages
        .slice(-SHOWN_MESSAGE_COUNT)
        .reverse()
        .map((message, index) => (
          <ListRow
            key={index}
            icon={BellRing}
            title={message.title}
            subtitle={message.body}
            onPress={() => openMessage(message)}
          />
        ))}
    </Section>
  );
}
