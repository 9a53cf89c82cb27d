import { HOUR_MS } from '../../common/time.js';

const WINDOW_HOURS = 24;
const HALF_LIFE_HOURS = 6;

// `hourlyCounts` maps an hour index to the number of posts, loves and comments in that hour.

export function getHourIndex(timestamp) {
  return Math.floor(timestamp / HOUR_MS);
}

/** Returns `hourlyCounts` with one added for each of `timestamps`, without hours that left the window. */
export function addActivity(hourlyCounts, timestamps, now) {
  const counts = { ...hourlyCounts };
  for (const hour of timestamps.map(getHourIndex)) counts[hour] = (counts[hour] ?? 0) + 1;
  return Object.fromEntries(listCurrentCounts(counts, now));
}

export function getTrendingScore(hourlyCounts, now) {
  return listCurrentCounts(hourlyCounts, now).reduce(
    (score, [hour, count]) => score + count * 0.5 ** (getAgeHours(hour, now) / HALF_LIFE_HOURS),
    0,
  );
}

function listCurrentCounts(hourlyCounts, now) {
  return Object.entries(hourlyCounts).filter(([hour]) => getAgeHours(hour, now) < WINDOW_HOURS);
}

function getAgeHours(hour, now) {
  return Math.max(0, getHourIndex(now) - Number(hour));
}
