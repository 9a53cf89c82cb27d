import { execFile } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { promisify } from 'node:util';

// Running the one callable that reads no document is what starts an instance.
const START_SCRIPT = `
  import { once } from 'node:events';
  import express from 'express';
  import { fondly } from './functions/index.js';

  const server = express().use(express.json(), fondly.api).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const response = await fetch('http://127.0.0.1:' + server.address().port + '/getSignInChannels', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"data":{}}',
  });
  console.log(await response.text());
  process.exit();
`;

function generatePrivateKey(type, options) {
  return generateKeyPairSync(type, options).privateKey.export({ type: 'pkcs8', format: 'pem' });
}

const REQUIRED_VARIABLES = {
  HASH_SECRET: 'secret',
  SMTP_URL: 'smtp://127.0.0.1:1',
  EMAIL_FROM: 'hello@fondly.example',
  STORAGE_BUCKET_URL: 'http://127.0.0.1:1/fondly',
  STORAGE_REGION: 'local',
  STORAGE_ACCESS_KEY_ID: 'id',
  STORAGE_SECRET_ACCESS_KEY: 'secret',
  FFMPEG_PATH: 'ffmpeg',
  FFPROBE_PATH: 'ffprobe',
  APP_STORE_BUNDLE_ID: 'app.fondly',
  APP_STORE_ISSUER_ID: 'issuer',
  APP_STORE_KEY_ID: 'key',
  APP_STORE_PRIVATE_KEY: generatePrivateKey('ec', { namedCurve: 'P-256' }),
  PLAY_PACKAGE_NAME: 'app.fondly',
  PLAY_CLIENT_EMAIL: 'play@fondly.example',
  PLAY_PRIVATE_KEY: generatePrivateKey('rsa', { modulusLength: 2048 }),
  STORE_NOTIFICATION_TOKEN: 'token',
};

async function startProductionEntry(variables) {
  const { stdout, stderr } = await promisify(execFile)(
    process.execPath,
    ['--input-type=module', '--eval', START_SCRIPT],
    { env: { GCLOUD_PROJECT: 'demo-fondly', METADATA_SERVER_DETECTION: 'none', ...variables } },
  );
  return stdout + stderr;
}

test('the production functions start with the required variables, and without SMS', async () => {
  expect(await startProductionEntry(REQUIRED_VARIABLES)).toContain(
    '{"result":{"channels":["email"]}}',
  );
});

test('the production functions refuse to start without a variable, and name it', async () => {
  const { SMTP_URL, ...otherVariables } = REQUIRED_VARIABLES;

  expect(await startProductionEntry(otherVariables)).toContain('SMTP_URL is required');
});
