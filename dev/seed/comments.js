import { HOUR_MS } from '../../functions/common/time.js';
import { drainQuery } from '../../functions/src/core/drainQuery.js';

const UNREAD_AGE_MS = HOUR_MS / 2;

/** `[author handle, text]` by the first words of a free post's caption, oldest first. */
const COMMENTS_BY_CAPTION = {
  'First light on the high pass': [
    ['jonas', 'How early did you have to leave the hut for this?'],
    ['maya', '@jonas 3:40, with a headlamp and a very bad coffee.'],
    ['wild_elena', 'That light on the ridge 😍'],
    ['priya', 'Adding this to the list for September. Is the top section exposed?'],
    ['sam', 'This is my new lock screen.'],
  ],
  'Last fig of the season': [
    ['hana', 'Black pepper on figs changed my life last year. Thank you!'],
    ['yuki_brews', 'Try it next to a washed Ethiopian.'],
  ],
  'I promise I wash them': [['chloe', 'The brushes are a painting on their own.']],
  'Neighbourhood watch': [
    ['amara', 'The manager does not look impressed.'],
    ['leo_m', 'I would confess to anything.'],
  ],
  'New practice room': [['omar', 'Lesson on the left one next, please 🥁']],
  'Almost every dot here': [
    ['sam', 'I have been staring at this for ten minutes.'],
    ['astro_ines', '@sam Only ten? Look at the small red ones: they are the oldest.'],
  ],
};

/** Adds comments, marks older notifications read, and opts in the preview's sample contacts. */
export async function seedComments({ backend, fixtures, users, posts, setHoursAgo }) {
  for (const [captionStart, comments] of Object.entries(COMMENTS_BY_CAPTION)) {
    const post = posts.find(({ caption }) => caption.startsWith(captionStart));
    const postAgeHours = (Date.now() - post.publishedAt) / HOUR_MS;
    for (const [index, [handle, text]] of comments.entries()) {
      setHoursAgo(postAgeHours * (1 - (index + 1) / (comments.length + 1)));
      await fixtures.createComment(users[handle], post.id, text);
    }
  }
  await drainQuery(
    backend.db
      .collectionGroup('notifications')
      .where('isRead', '==', false)
      .where('createdAt', '<', new Date(Date.now() - UNREAD_AGE_MS)),
    (batch, notification) => batch.update(notification.ref, { isRead: true }),
  );
  for (const handle of ['priya', 'jonas', 'hana', 'wild_elena']) {
    await fixtures.call(users[handle], 'setContactDiscovery', { isEnabled: true });
  }
}
