export const LIVE_SECRET_NAMES = [];

export function createLiveAdapters() {
  return {};
}
