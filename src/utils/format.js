import dayjs from 'dayjs';
import { splitClusters } from '../../functions/common/text';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/common/time';

export { formatCents } from '../../functions/common/price';

const integerFormat = new Intl.NumberFormat('en-US');

export function formatInteger(value) {
  return integerFormat.format(value);
}

/** Rounds down to `12.3K` or `4.5M` from 10,000 on. Hermes on iOS lacks Intl's compact notation. */
export function formatCount(count) {
  if (count < 10_000) return formatInteger(count);
  const [divisor, suffix] = count < 1_000_000 ? [1000, 'K'] : [1_000_000, 'M'];
  return `${Math.floor((count * 10) / divisor) / 10}${suffix}`;
}

export function formatQuantity(count, singular, plural = `${singular}s`) {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** Returns `m:ss`, or `h:mm:ss` from one hour on. */
export function formatDuration(totalSeconds) {
  const wholeSeconds = Math.floor(totalSeconds);
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const padNumber = (value) => String(value).padStart(2, '0');
  const leadingPart = hours > 0 ? `${hours}:${padNumber(minutes)}` : minutes;
  return `${leadingPart}:${padNumber(wholeSeconds % 60)}`;
}

export function formatDate(timestamp) {
  return dayjs(timestamp).format('MMM D, YYYY');
}

export function formatDateTime(timestamp) {
  return dayjs(timestamp).format('ddd, MMM D · h:mm A');
}

export function formatAge(timestamp, now) {
  const ageMs = now - timestamp;
  if (ageMs < MINUTE_MS) return 'now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)}m`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)}h`;
  if (ageMs < 7 * DAY_MS) return `${Math.floor(ageMs / DAY_MS)}d`;
  return dayjs(timestamp).isSame(now, 'year')
    ? dayjs(timestamp).format('MMM D')
    : formatDate(timestamp);
}

export function capitalizeWord(word) {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

export function getInitials(displayName) {
  return displayName
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => splitClusters(word)[0])
    .join('')
    .toUpperCase();
}
