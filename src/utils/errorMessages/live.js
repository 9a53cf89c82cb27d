import { MAX_SCHEDULE_AHEAD_MS, MAX_SPEAKER_COUNT } from '../../../functions/common/liveSessions';
import { DAY_MS } from '../../../functions/common/time';

export const liveMessages = {
  'live-unavailable': 'Live rooms aren’t available right now.',
  'already-live': 'You’re already live in another room.',
  'schedule-out-of-range': `Choose a time within the next ${MAX_SCHEDULE_AHEAD_MS / DAY_MS} days.`,
  'too-many-scheduled': 'You have too many upcoming rooms. Cancel one to schedule another.',
  'session-not-found': 'This room isn’t available.',
  'session-not-started': 'This room hasn’t started yet.',
  'session-not-scheduled': 'This room has already started or been cancelled.',
  'session-ended': 'This room has ended.',
  'not-in-session': 'That only works while you’re both in the room.',
  'host-only': 'Only the host can do that.',
  'not-invited': 'That invitation was withdrawn.',
  'speakers-full': `There’s only room for ${MAX_SPEAKER_COUNT} speakers at a time.`,
  'message-refused': 'Your message wasn’t sent. Chat may be muted.',
};
