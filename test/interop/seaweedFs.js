import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';
import { AwsClient } from 'aws4fetch';
import { LOOPBACK, portOffset } from '../../dev/stack/machine.js';

const STARTUP_TIMEOUT_MS = 60_000;
// Each service also listens for gRPC on its port plus 10,000.
const PORTS = { master: 9440, volume: 9441, filer: 9442, s3: 9443 };

/** Starts `weed` from PATH on loopback, with one identity and an empty bucket. */
export async function startSeaweedFs({ accessKeyId, secretAccessKey, region }) {
  const directory = await mkdtemp(path.join(tmpdir(), 'fondly-seaweedfs-'));
  const identity = {
    name: 'fondly',
    credentials: [{ accessKey: accessKeyId, secretKey: secretAccessKey }],
    actions: ['Admin'],
  };
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));

  const server = spawn(
    'weed',
    [
      ...['server', '-dir=.', `-ip=${LOOPBACK}`, `-ip.bind=${LOOPBACK}`, '-master.telemetry=false'],
      ...['-master.volumeSizeLimitMB=64', '-volume.max=30', '-filer', '-s3', '-s3.iam=false'],
      ...['-s3.port.iceberg=0', '-s3.config=s3.json'],
      ...Object.entries(PORTS).map(([name, port]) => `-${name}.port=${port + portOffset}`),
    ],
    { cwd: directory, stdio: 'ignore' },
  );
  await once(server, 'spawn');
  const exit = once(server, 'exit');

  async function stopServer() {
    server.kill('SIGKILL');
    await exit;
    await rm(directory, { recursive: true });
  }

  const bucketUrl = `http://${LOOPBACK}:${PORTS.s3 + portOffset}/fondly`;
  const client = new AwsClient({ accessKeyId, secretAccessKey, region, service: 's3', retries: 0 });
  async function createBucket() {
    await client.fetch(bucketUrl, { method: 'PUT' });
    expect((await client.fetch(`${bucketUrl}/ready`, { method: 'PUT', body: 'ready' })).ok).toBe(
      true,
    );
  }

  return {
    bucketUrl,
    stop: stopServer,
    waitUntilReady: () => expect(createBucket).toPass({ timeout: STARTUP_TIMEOUT_MS }),
  };
}
