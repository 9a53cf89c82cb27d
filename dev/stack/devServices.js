import path from 'node:path';
import cors from 'cors';
import express from 'express';
import { createFakeMediaStore, STORAGE_CREDENTIALS } from '../FakeMediaStore.js';
import { createFakeStore } from '../store/FakeStore.js';
import { createDevRouter } from './devRouter.js';
import { startHttpServer } from './httpServer.js';
import { writeLiveOverrides } from './liveOverrides.js';
import { createLocalBackend } from './localBackend.js';
import { LOOPBACK, runtimeDirectory } from './machine.js';
import { startSmtpServer } from './smtpServer.js';

/**
 * Starts everything that stands in for an outside service, and a backend in this process that uses it.
 * @param {string} options.publicHost The address by which the app reaches this machine.
 */
export async function startDevServices({ projectId, clock, ports, bindAddress, publicHost }) {
  const inbox = [];
  const pushMessages = [];
  const mediaStore = createFakeMediaStore({ clock });
  const fakeStore = createFakeStore({ clock });
  const devApi = express();

  const [apiServer, mediaServer, smtpServer] = await Promise.all([
    startHttpServer(devApi, { port: ports.devApi, bindAddress }),
    startHttpServer(mediaStore.handleRequest, { port: ports.mediaStore, bindAddress }),
    startSmtpServer({ port: ports.smtp, inbox }),
  ]);
  const devApiUrl = `http://${LOOPBACK}:${apiServer.port}`;
  const liveOverridesFile = path.join(runtimeDirectory, `live-overrides-${apiServer.port}.json`);
  writeLiveOverrides(liveOverridesFile, {});
  const environment = {
    DEV_API_URL: devApiUrl,
    HASH_SECRET: 'dev-hash-secret',
    FFMPEG_PATH: process.env.FFMPEG_PATH ?? 'ffmpeg',
    FFPROBE_PATH: process.env.FFPROBE_PATH ?? 'ffprobe',
    SMTP_URL: `smtp://${LOOPBACK}:${smtpServer.port}`,
    EMAIL_FROM: 'Fondly <hello@fondly.example>',
    STORAGE_BUCKET_URL: `http://${publicHost}:${mediaServer.port}/fondly`,
    STORAGE_REGION: STORAGE_CREDENTIALS.region,
    STORAGE_ACCESS_KEY_ID: STORAGE_CREDENTIALS.accessKeyId,
    STORAGE_SECRET_ACCESS_KEY: STORAGE_CREDENTIALS.secretAccessKey,
    SMS_GATEWAY_URL: `${devApiUrl}/gateway/sms`,
    PUSH_GATEWAY_URL: `${devApiUrl}/gateway/push`,
    GATEWAY_TOKEN: 'dev-gateway-token',
    LIVE_ICE_POLICY: 'all',
    LIVE_OVERRIDES_FILE: liveOverridesFile,
  };
  const backend = {
    ...createLocalBackend({ projectId, environment, clock }),
    inbox,
    pushMessages,
    mediaStore,
    fakeStore,
    liveOverridesFile,
  };

  const previewOrigins = ['localhost', publicHost].map((host) => `http://${host}:${ports.preview}`);
  devApi.use(cors({ origin: previewOrigins }), express.json(), createDevRouter(backend));

  return {
    backend,
    environment,
    stop: () =>
      Promise.all([apiServer, mediaServer, smtpServer, backend].map(({ stop }) => stop())),
  };
}
