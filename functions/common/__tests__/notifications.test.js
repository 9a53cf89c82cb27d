import { formatNotificationHeadline } from '../notifications.js';

function formatLoveHeadline(names, actorCount) {
  const actors = names.map((displayName) => ({ displayName }));
  return formatNotificationHeadline({ type: 'love', post: { kind: 'image' }, actors, actorCount });
}

test.each([
  [['Sam', 'Hana'], 2, 'Sam and Hana loved your post'],
  [['Sam'], 2, 'Sam and 1 other loved your post'],
  [['Sam', 'Hana'], 1235, 'Sam and 1,234 others loved your post'],
])('%j of %i actors are named as "%s"', (names, actorCount, expected) => {
  expect(formatLoveHeadline(names, actorCount)).toBe(expected);
});

test('a right-to-left name leaves the headline left-to-right', () => {
  expect(formatLoveHeadline(['نور'], 1)).toBe('\u200e\u2068نور\u2069 loved your post');
});
