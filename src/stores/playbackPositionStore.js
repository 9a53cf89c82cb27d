import { createAccountStore } from './createAccountStore';

const MAX_POSITION_COUNT = 100;
const SAVE_STEP_SEC = 3;

/** `positions` is `{ postId, positionSec }[]`, last played first. */
const positionStore = createAccountStore('playbackPositions', { positions: [] });

export function getSavedPosition(postId) {
  const { positions } = positionStore.getState();
  return positions.find((position) => position.postId === postId)?.positionSec ?? 0;
}

/** Writes only after `SAVE_STEP_SEC` of change. A post that reached its end starts over. */
export function savePosition({ id: postId, durationSec }, currentSec) {
  const positionSec = currentSec > durationSec - SAVE_STEP_SEC ? 0 : currentSec;
  if (Math.abs(positionSec - getSavedPosition(postId)) < SAVE_STEP_SEC) return;
  positionStore.setState(({ positions }) => ({
    positions: [
      { postId, positionSec },
      ...positions.filter((position) => position.postId !== postId),
    ].slice(0, MAX_POSITION_COUNT),
  }));
}
