import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createLiveAdapters } from '../../functions/src/adapters/liveAdapters.js';

/** The overrides are a file, because each function has its own process. */
export function writeLiveOverrides(filePath, variables) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, JSON.stringify(variables));
}

/** Returns the production `liveNetwork`, rebuilt on each use so that one stack can try each transport. */
export function createOverridableLiveNetwork(environment, clock) {
  function createLiveNetwork() {
    const overrides = JSON.parse(readFileSync(environment.LIVE_OVERRIDES_FILE, 'utf8'));
    return createLiveAdapters({ ...environment, ...overrides }, clock).liveNetwork;
  }
  return new Proxy({}, { get: (_target, name) => createLiveNetwork()[name] });
}
