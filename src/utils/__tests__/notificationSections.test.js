import { addSectionTitles } from '../notificationSections';

test('only the first notification of each period has a title', () => {
  const getTime = (day, hour) => new Date(2027, 0, day, hour).getTime();
  const times = [getTime(20, 8), getTime(20, 0), getTime(19, 23), getTime(15, 12), getTime(2, 12)];

  const items = addSectionTitles(
    times.map((createdAt) => ({ createdAt })),
    getTime(20, 9),
  );

  expect(items.map(({ sectionTitle }) => sectionTitle)).toEqual([
    'Today',
    null,
    'Yesterday',
    'Last 7 days',
    'Earlier',
  ]);
});
