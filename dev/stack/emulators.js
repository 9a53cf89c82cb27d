import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ID } from '../settings.js';
import { LOOPBACK, portOffset, ports, rootDirectory, runtimeDirectory } from './machine.js';

const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';

export const emulatorLogPath = path.join(runtimeDirectory, 'emulators.log');

/** Points firebase-admin at the emulators, and keeps it from probing the cloud metadata address. */
export const emulatorEnvironment = {
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};

/** Starts the Firebase emulators. `ready` resolves when they accept requests. */
export function startEmulators({ bindAddress, hasFunctions, environment }) {
  mkdirSync(runtimeDirectory, { recursive: true });
  const configPath = path.join(rootDirectory, `.firebase-dev-${portOffset}.json`);
  writeFileSync(configPath, JSON.stringify(createConfig(bindAddress)));

  const names = hasFunctions ? 'auth,firestore,functions' : 'auth,firestore';
  const child = spawn(
    'firebase',
    ['emulators:start', '--only', names, '--project', PROJECT_ID, '--config', configPath],
    {
      cwd: rootDirectory,
      // In its own process group it receives one SIGINT, from `stop`; a second would orphan Java.
      detached: true,
      env: {
        ...process.env,
        ...environment,
        TMPDIR: runtimeDirectory,
        METADATA_SERVER_DETECTION: 'none',
        npm_config_offline: 'true',
        NO_UPDATE_NOTIFIER: '1',
        // The optimizing compiler costs a short-lived emulator more CPU time than it saves.
        JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        // Each concurrent invocation is a process of its own.
        FUNCTIONS_EMULATOR_PARALLEL: '8',
      },
    },
  );
  const exited = once(child, 'exit');
  const log = createWriteStream(emulatorLogPath);
  child.stdout.pipe(log);
  child.stderr.pipe(log);

  async function stopEmulators() {
    child.kill('SIGINT');
    await exited;
    rmSync(configPath, { force: true });
  }

  return { stop: stopEmulators, ready: waitUntilReady(child, exited) };
}

function waitUntilReady(child, exited) {
  return new Promise((resolve, reject) => {
    const rejectStart = () =>
      reject(new Error(`The emulators failed to start: see ${emulatorLogPath}.`));
    exited.then(rejectStart);
    child.stdout.on('data', (chunk) => {
      if (chunk.includes(LOAD_FAILURE_MESSAGE)) rejectStart();
      if (chunk.includes(READY_MESSAGE)) resolve();
    });
  });
}

function createConfig(host) {
  const names = ['auth', 'functions', 'tasks', 'eventarc', 'hub', 'logging'];
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions', runtime: 'nodejs22' },
    emulators: {
      ...Object.fromEntries(names.map((name) => [name, { host, port: ports[name] }])),
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}
