import dayjs from 'dayjs';
import { MINUTE_MS } from '../../functions/common/time';

const SLOT_MS = 30 * MINUTE_MS;
const MIN_LEAD_MS = 10 * MINUTE_MS;

/** Returns the first half hour, in local time, that is at least MIN_LEAD_MS away. */
export function getEarliestStartTime(now) {
  const hourStart = dayjs(now).startOf('hour').valueOf();
  return hourStart + Math.ceil((now + MIN_LEAD_MS - hourStart) / SLOT_MS) * SLOT_MS;
}

export function formatDay(timestamp, now) {
  const day = dayjs(timestamp);
  if (day.isSame(now, 'day')) return 'Today';
  return day.isSame(dayjs(now).add(1, 'day'), 'day') ? 'Tomorrow' : day.format('ddd, MMM D');
}

export function formatStartTime(timestamp, now) {
  return `${formatDay(timestamp, now)} · ${dayjs(timestamp).format('h:mm A')}`;
}
