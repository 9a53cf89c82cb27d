import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { seedAll } from '../seed/index.js';
import { PROJECT_ID } from '../settings.js';
import { createSharedClock } from './clocks.js';
import { startDevServices } from './devServices.js';
import { startEmulators } from './emulators.js';
import { addCleanupStep } from './lifecycle.js';
import { LOOPBACK, ports, runtimeDirectory } from './machine.js';

/** Starts the stand-ins and the Auth, Firestore and Functions emulators, and returns the local backend. */
export async function startStack({ publicHost = LOOPBACK, isSeeded, environmentOverrides }) {
  const bindAddress = publicHost === LOOPBACK ? LOOPBACK : '0.0.0.0';
  const clockOffsetFile = path.join(runtimeDirectory, 'clock-offset');
  const clock = createSharedClock(clockOffsetFile);
  mkdirSync(runtimeDirectory, { recursive: true });
  clock.reset();

  const { backend, environment } = await startDevServices({
    projectId: PROJECT_ID,
    clock,
    ports,
    bindAddress,
    publicHost,
  });
  const emulators = startEmulators({
    bindAddress,
    hasFunctions: true,
    environment: { ...environment, CLOCK_OFFSET_FILE: clockOffsetFile, ...environmentOverrides },
  });
  addCleanupStep(emulators.stop);
  await emulators.ready;

  if (isSeeded) await seedAll(backend);
  return backend;
}
