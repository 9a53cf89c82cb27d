import { hasRightToLeftText, isolateText } from './isolateText.js';

const LEFT_TO_RIGHT_MARK = '\u200e';

/** Messages from Fondly itself. They cannot be muted. */
const NOTICE_TYPES = ['removal', 'report', 'payout', 'billing', 'account', 'reminder'];

/** The notification types that each filter chip lists. */
export const NOTIFICATION_TYPES_BY_FILTER = {
  loves: ['love'],
  comments: ['comment'],
  followers: ['follow'],
  subscribers: ['subscriber'],
  live: ['live', 'reminder'],
  notices: NOTICE_TYPES,
};

const ACTIONS_BY_TYPE = {
  follow: () => 'started following you',
  subscriber: () => 'subscribed to you',
  love: ({ post }) => `loved your ${getPostNoun(post)}`,
  comment: ({ post }) => `commented on your ${getPostNoun(post)}`,
  live: ({ isLive }) => (isLive ? 'is live now' : 'was live'),
};

/** Returns the headline of a notification item in two parts, for its row and its push message. */
export function describeNotification(item) {
  if (item.actors.length === 0) return { subject: item.title, action: '' };
  return { subject: formatActors(item), action: ACTIONS_BY_TYPE[item.type](item) };
}

/** Returns the headline as one text, such as `Sam and 41 others loved your post`. */
export function formatNotificationHeadline(item) {
  const { subject, action } = describeNotification(item);
  return `${subject} ${action}`.trim();
}

function formatActors({ actors: [firstActor, secondActor], actorCount }) {
  const firstName = formatName(firstActor);
  if (actorCount === 1) return firstName;
  if (actorCount === 2)
    return `${firstName} and ${secondActor ? formatName(secondActor) : '1 other'}`;
  return `${firstName} and ${(actorCount - 1).toLocaleString('en-US')} others`;
}

/** A line takes the direction of its first letter, so a right-to-left name would reverse the headline. */
export function formatName({ displayName }) {
  if (!hasRightToLeftText(displayName)) return displayName;
  return `${LEFT_TO_RIGHT_MARK}${isolateText(displayName)}`;
}

function getPostNoun(post) {
  return post.kind === 'story' ? 'story' : 'post';
}
