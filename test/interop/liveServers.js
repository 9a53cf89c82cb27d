import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LOOPBACK, portOffset, runtimeDirectory } from '../../dev/stack/machine.js';
import { fixtures, test } from '../../e2e/support/app.js';

const WHIP_PORT = 9430 + portOffset;
const RELAY_MEDIA_PORT = 9431 + portOffset;
const TURN_PORT = 9432 + portOffset;
const RELAY_USER = { user: 'fondly', pass: 'interop-password' };
const TURN_SECRET = 'interop-turn-secret';

/** A second loopback address, which tells coturn's candidates apart from the browsers' own. */
export const TURN_ADDRESS = '127.0.0.2';

const MEDIAMTX_CONFIG = {
  ...Object.fromEntries(
    ['api', 'metrics', 'pprof', 'playback', 'rtsp', 'rtmp', 'hls', 'srt'].map((key) => [
      key,
      false,
    ]),
  ),
  webrtcAddress: `${LOOPBACK}:${WHIP_PORT}`,
  webrtcLocalUDPAddress: `${LOOPBACK}:${RELAY_MEDIA_PORT}`,
  webrtcLocalTCPAddress: '',
  webrtcIPsFromInterfaces: false,
  webrtcAdditionalHosts: [LOOPBACK],
  webrtcICEServers2: [],
  authInternalUsers: [{ ...RELAY_USER, permissions: [{ action: 'publish' }, { action: 'read' }] }],
  paths: { all_others: {} },
};

/** Runs a server for the enclosing tests, with the functions configured to use it. */
export function configureLiveServer(startServer) {
  let server;
  test.beforeAll(async () => {
    server = await startServer();
    await fixtures.setLiveEnvironment(server.environment);
  });
  test.afterAll(async () => {
    await fixtures.setLiveEnvironment({});
    await server?.stop();
  });
}

/** Starts MediaMTX on loopback. `environment` holds the variables that point the functions at it. */
export async function startMediaMtx() {
  const configPath = path.join(runtimeDirectory, 'mediamtx.yml');
  await writeFile(configPath, JSON.stringify(MEDIAMTX_CONFIG));
  return {
    stop: await startProgram('mediamtx', [configPath], '[WebRTC] listener opened'),
    environment: {
      LIVE_WHIP_URL: `http://${LOOPBACK}:${WHIP_PORT}/{stream}/whip`,
      LIVE_WHEP_URL: `http://${LOOPBACK}:${WHIP_PORT}/{stream}/whep`,
      LIVE_RELAY_TOKEN: `${RELAY_USER.user}:${RELAY_USER.pass}`,
    },
  };
}

/** Starts coturn on TURN_ADDRESS. It relays to no peer but itself. */
export async function startCoturn() {
  const args = [
    '-n',
    '--no-cli',
    '--no-tcp',
    '--no-tls',
    '--no-dtls',
    '--no-rfc5780',
    `--listening-ip=${TURN_ADDRESS}`,
    `--listening-port=${TURN_PORT}`,
    `--relay-ip=${TURN_ADDRESS}`,
    '--allow-loopback-peers',
    '--denied-peer-ip=0.0.0.0-255.255.255.255',
    `--allowed-peer-ip=${TURN_ADDRESS}`,
    '--realm=fondly.test',
    '--use-auth-secret',
    `--static-auth-secret=${TURN_SECRET}`,
    '--log-file=stdout',
    `--pidfile=${path.join(runtimeDirectory, 'turnserver.pid')}`,
    `--db=${path.join(runtimeDirectory, 'turnserver.db')}`,
  ];
  return {
    stop: await startProgram('turnserver', args, 'Total General servers'),
    environment: {
      LIVE_TURN_URLS: `turn:${TURN_ADDRESS}:${TURN_PORT}`,
      LIVE_TURN_SECRET: TURN_SECRET,
      LIVE_ICE_POLICY: 'relay',
    },
  };
}

/** Resolves with a function that stops the program, once its output contains `readyMessage`. */
function startProgram(command, args, readyMessage) {
  const child = spawn(command, args, { stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  let output = '';

  async function stopProgram() {
    child.kill();
    await exited;
  }

  return new Promise((resolve, reject) => {
    exited.then(
      () => reject(new Error(`${command} exited before it was ready:\n${output}`)),
      reject,
    );
    child.stdout.on('data', (chunk) => {
      output += chunk;
      if (output.includes(readyMessage)) resolve(stopProgram);
    });
  });
}
