import { useQuery } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { AppText } from '../../src/components/AppText';
import { ListRow } from '../../src/components/ListRow';
import { Section } from '../../src/components/Section';

const SHOWN_MESSAGE_COUNT = 3;

export function InboxSection({ adapters }) {
  const { data: inbox = [] } = useQuery({
    queryKey: ['devInbox'],
    queryFn: () => adapters.dev.fixtures.getInbox(),
    staleTime: 0,
    refetchInterval: 2000,
  });

  return (
    <Section title="Email and SMS inbox">
      {inbox.length === 0 && <AppText color="textMuted">Sign-in codes appear here.</AppText>}
      {inbox
        .slice(-SHOWN_MESSAGE_COUNT)
        .reverse()
        .map(({ channel, to, text }) => (
          <ListRow
            key={text}
            icon={channel === 'email' ? Mail : MessageSquare}
            title={to}
            subtitle={text}
          />
        ))}
    </Section>
  );
}
