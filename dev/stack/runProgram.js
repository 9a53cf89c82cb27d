import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { addCleanupStep } from './lifecycle.js';

/** Runs a program in the foreground, without Expo's network calls, and resolves with its exit code. */
export async function runProgram(command, args, { env, ...options } = {}) {
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
  addCleanupStep(() => child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}
