import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { REMINDER_LEAD_MS } from '../../../functions/common/liveSessions';
import { MINUTE_MS } from '../../../functions/common/time';
import { Button } from '../../components/Button';
import { SessionCover } from '../../components/live/SessionCover';
import { useEndSession, useSetSessionReminder } from '../../hooks/live/useSession';
import { confirmAction } from '../../hooks/overlays';
import { useCurrentTime } from '../../hooks/time';
import { useUserId } from '../../hooks/useAccount';
import { formatStartTime } from '../../utils/scheduleOptions';
import { SubscribeButton } from './SubscribeButton';

const REMINDER_LEAD_MINUTES = REMINDER_LEAD_MS / MINUTE_MS;

export function ScheduledSession({ card }) {
  const { id, type, title, scheduledAt, hasReminder } = card;
  const navigation = useNavigation();
  const isHost = useUserId() === card.host.id;
  const now = useCurrentTime(MINUTE_MS);
  const reminder = useSetSessionReminder(id);
  const cancellation = useEndSession(id);

  async function confirmCancellation() {
    const isConfirmed = await confirmAction({
      title: 'Cancel this room?',
      message: 'Everyone who set a reminder will be told.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate();
  }

  const hostActions = (
    <>
      <Button
        label="Start now"
        onPress={() => navigation.replace('GoLive', { type, scheduledSession: { id, title } })}
      />
      <Button
        label="Cancel room"
        variant="danger"
        isLoading={cancellation.isPending}
        onPress={confirmCancellation}
      />
    </>
  );
  const viewerActions = (
    <>
      {card.isLocked && <SubscribeButton host={card.host} />}
      <Button
        label={hasReminder ? 'Reminder set' : 'Remind me'}
        icon={hasReminder ? BellRing : Bell}
        variant={hasReminder || card.isLocked ? 'secondary' : 'primary'}
        isLoading={reminder.isPending}
        onPress={() => reminder.mutate(!hasReminder)}
      />
    </>
  );

  return (
    <SessionCover
      card={card}
      title={now < scheduledAt ? formatStartTime(scheduledAt, now) : 'Starting soon'}
      message={describeReminder({
        isHost,
        hasReminder,
        isImminent: scheduledAt - now <= REMINDER_LEAD_MS,
      })}
      actions={isHost ? hostActions : viewerActions}
    />
  );
}

function describeReminder({ isHost, hasReminder, isImminent }) {
  if (!isHost && !hasReminder) return 'Set a reminder so you don’t miss the start.';
  if (!isImminent) return `We’ll remind you ${REMINDER_LEAD_MINUTES} minutes before it starts.`;
  return isHost ? 'Start it whenever you’re ready.' : 'We’ll tell you as soon as it starts.';
}
