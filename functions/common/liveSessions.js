import { DAY_MS, MINUTE_MS, SECOND_MS } from './time.js';

export const MAX_SESSION_TITLE_LENGTH = 80;
export const MAX_SCHEDULE_AHEAD_MS = 30 * DAY_MS;
export const REMINDER_LEAD_MS = 10 * MINUTE_MS;

/** Viewers per session type without a relay, where a publisher encodes once for each of them. */
export const DIRECT_CAPACITY = { video: 6, audio: 12 };
/** Includes the host. */
export const MAX_SPEAKER_COUNT = 6;

export const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
export const HOST_TIMEOUT_MS = 90 * SECOND_MS;

export const CHAT_WINDOW_SIZE = 50;
/** firestore.rules enforces the same interval. */
export const CHAT_INTERVAL_MS = SECOND_MS;

export const MAX_LOVES_PER_SECOND = 10;

/**
 * Adds `count` loves to a sliding one-second window.
 * @param {{ sentAt: number, count: number }[]} entries
 * @returns The new window, or null when it would exceed MAX_LOVES_PER_SECOND.
 */
export function addToLoveWindow(entries, count, now) {
  const recentEntries = entries.filter(({ sentAt }) => Math.abs(now - sentAt) < SECOND_MS);
  const totalCount = recentEntries.reduce((sum, entry) => sum + entry.count, count);
  return totalCount > MAX_LOVES_PER_SECOND ? null : [...recentEntries, { sentAt: now, count }];
}

export function isPresent(member) {
  return member?.status === 'present';
}

/** Receivers and the server both apply this, so a publisher's own app has no say in it. */
export function canPublish(member) {
  return isPresent(member) && member.role !== 'listener' && !member.isMutedByHost;
}
