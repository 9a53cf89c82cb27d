import { registry } from '../registry.js';
import { createEmailSender } from './emailSender.js';
import { requireVariable } from './environment.js';
import { createGatewaySender } from './gatewaySender.js';
import { createLiveAdapters, LIVE_SECRET_NAMES } from './liveAdapters.js';
import { createObjectStorage } from './objectStorage.js';
import { createStoreVerifier, STORE_SECRET_NAMES } from './storeVerifier.js';
import { createTaskQueue } from './taskQueue.js';

export const SECRET_NAMES = [
  'HASH_SECRET',
  'SMTP_URL',
  'STORAGE_SECRET_ACCESS_KEY',
  'GATEWAY_TOKEN',
  ...STORE_SECRET_NAMES,
  ...LIVE_SECRET_NAMES,
];

/** Throws with the name of the first required variable that `env` lacks. */
export function createProductionAdapters(app, env) {
  const clock = { now: () => Date.now() };
  return {
    ...createServiceAdapters(env, clock),
    tasks: createTaskQueue(app, registry.tasks),
    storeVerifier: createStoreVerifier(env, clock),
  };
}

/** Returns the adapters that need only an address. An optional sender is null without one. */
export function createServiceAdapters(env, clock) {
  const createOptionalSender = (url) =>
    url ? createGatewaySender({ url, token: requireVariable(env, 'GATEWAY_TOKEN') }) : null;

  return {
    clock,
    hashSecret: requireVariable(env, 'HASH_SECRET'),
    ffmpegPath: requireVariable(env, 'FFMPEG_PATH'),
    ffprobePath: requireVariable(env, 'FFPROBE_PATH'),
    emailSender: createEmailSender({
      smtpUrl: requireVariable(env, 'SMTP_URL'),
      from: requireVariable(env, 'EMAIL_FROM'),
    }),
    objectStorage: createObjectStorage({
      bucketUrl: requireVariable(env, 'STORAGE_BUCKET_URL'),
      region: requireVariable(env, 'STORAGE_REGION'),
      accessKeyId: requireVariable(env, 'STORAGE_ACCESS_KEY_ID'),
      secretAccessKey: requireVariable(env, 'STORAGE_SECRET_ACCESS_KEY'),
      clock,
    }),
    smsSender: createOptionalSender(env.SMS_GATEWAY_URL),
    pushSender: createOptionalSender(env.PUSH_GATEWAY_URL),
    ...createLiveAdapters(env, clock),
  };
}
