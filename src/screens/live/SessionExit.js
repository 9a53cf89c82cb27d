import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { SessionCover } from '../../components/live/SessionCover';
import { SessionPlaceholder } from './SessionPlaceholder';
import { SubscribeButton } from './SubscribeButton';

const EXITS = {
  blocked: {
    title: 'You can’t join this room',
    message: 'The host has blocked you from it.',
  },
  removed: {
    title: 'You were removed',
    message: 'The host removed you from this room. You can join again.',
    rejoinLabel: 'Join again',
  },
  full: {
    title: 'This room is full',
    message: 'A spot opens up as soon as someone leaves.',
    rejoinLabel: 'Try again',
  },
  hosting: {
    title: 'You’re live right now',
    message: 'Go back and end your own room to join this one.',
  },
  locked: {
    title: 'For subscribers only',
    message: 'Subscribe to join this room and unlock every exclusive post.',
  },
  lockedAndFull: {
    title: 'For subscribers only',
    message: 'This room is full right now. Subscribers can join as soon as someone leaves.',
  },
  superseded: {
    title: 'You left this room',
    message: 'You opened another room, or this one on another device.',
    rejoinLabel: 'Join here',
  },
};

/** Explains why the user is not in a live session. */
export function SessionExit({ card, reason, onRejoin }) {
  const navigation = useNavigation();
  if (reason === 'unavailable') return <SessionPlaceholder isUnavailable />;

  const isLocked = reason === 'locked';
  const { title, message, rejoinLabel } = EXITS[isLocked && card.isFull ? 'lockedAndFull' : reason];
  const actions = (
    <>
      {isLocked && <SubscribeButton host={card.host} />}
      {rejoinLabel && <Button label={rejoinLabel} onPress={onRejoin} />}
      <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
    </>
  );
  return <SessionCover card={card} title={title} message={message} actions={actions} />;
}
