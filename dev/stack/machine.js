import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { getPorts } from '../settings.js';

export const LOOPBACK = '127.0.0.1';
export const portOffset = parsePortOffset(process.env.PORT_OFFSET ?? '0');
export const ports = getPorts(portOffset);
export const rootDirectory = fileURLToPath(new URL('../..', import.meta.url));
export const runtimeDirectory = path.join(tmpdir(), `fondly-${portOffset}`);

function parsePortOffset(text) {
  if (!/^\d+$/.test(text)) throw new Error(`PORT_OFFSET must be an integer, received ${text}`);
  return Number(text);
}
