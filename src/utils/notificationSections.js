import dayjs from 'dayjs';

/** Sets `sectionTitle` on the first notification of each period. `items` are newest first. */
export function addSectionTitles(items, now) {
  const titles = items.map(({ createdAt }) => getPeriodTitle(createdAt, now));
  return items.map((item, index) => ({
    ...item,
    sectionTitle: titles[index] === titles[index - 1] ? null : titles[index],
  }));
}

function getPeriodTitle(timestamp, now) {
  const ageDays = dayjs(now).startOf('day').diff(dayjs(timestamp).startOf('day'), 'day');
  if (ageDays <= 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  return ageDays < 7 ? 'Last 7 days' : 'Earlier';
}
