import dayjs from 'dayjs';
import { getAdapters } from '../adapters/registry';
import { callFunction } from './callFunction';

export function getDashboard() {
  return callFunction('getDashboard');
}

export function setSubscriptionPrice(priceCents) {
  return callFunction('setSubscriptionPrice', { priceCents });
}

export function listSubscribers(cursor) {
  return callFunction('listSubscribers', { cursor });
}

export function listStatement(source, cursor) {
  return callFunction('listStatement', { source, cursor });
}

/** Downloads every part of the CSV file, then opens the share sheet with it. */
export async function shareStatement({ source, since }) {
  const { clock, fileSharing } = getAdapters();
  let text = '';
  let cursor = null;
  do {
    const part = await callFunction('exportStatement', { source, since, cursor });
    text += part.csv;
    cursor = part.nextCursor;
  } while (cursor);

  const fileName = `fondly-statement-${dayjs(clock.now()).format('YYYY-MM-DD')}.csv`;
  await fileSharing.shareText({ text, fileName, mimeType: 'text/csv' });
}
