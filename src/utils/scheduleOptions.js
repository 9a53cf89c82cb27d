import dayjs from 'dayjs';
import { MINUTE_MS } from '../../functions/common/time';

const SLOT_MS = 30 * MINUTE_MS;
const MIN_LEAD_MS = 10 * MINUTE_MS;
const DAY_OPTION_COUNT = 28;

/** Returns the first half hour, in local time, that is at least MIN_LEAD_MS away. */
export function getEarliestStartTime(now) {
  const hourStart = dayjs(now).startOf('hour').valueOf();
  return hourStart + Math.ceil((now + MIN_LEAD_MS - hourStart) / SLOT_MS) * SLOT_MS;
}

/** Returns `startTime`'s time of day on each selectable day, or that day's earliest time if later. */
export function listDayOptions(startTime, now) {
  const earliestTime = getEarliestStartTime(now);
  const start = dayjs(startTime);
  return Array.from({ length: DAY_OPTION_COUNT }, (_, index) => {
    const day = dayjs(earliestTime).add(index, 'day');
    return Math.max(earliestTime, day.hour(start.hour()).minute(start.minute()).valueOf());
  });
}

/** Returns the selectable half hours of `startTime`'s day. */
export function listTimeOptions(startTime, now) {
  const day = dayjs(startTime);
  const firstTime = Math.max(day.startOf('day').valueOf(), getEarliestStartTime(now));
  const slotCount = Math.ceil((day.endOf('day').valueOf() - firstTime) / SLOT_MS);
  return Array.from({ length: slotCount }, (_, index) => firstTime + index * SLOT_MS);
}

export function formatDay(timestamp, now) {
  const day = dayjs(timestamp);
  if (day.isSame(now, 'day')) return 'Today';
  return day.isSame(dayjs(now).add(1, 'day'), 'day') ? 'Tomorrow' : day.format('ddd, MMM D');
}

export function formatTimeOfDay(timestamp) {
  return dayjs(timestamp).format('h:mm A');
}

export function formatStartTime(timestamp, now) {
  return `${formatDay(timestamp, now)} · ${formatTimeOfDay(timestamp)}`;
}
