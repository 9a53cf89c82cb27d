import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { MINUTE_MS } from '../functions/common/time.js';
import { bindFixtures } from './fixtures/bindFixtures.js';
import { TEST_LOGINS } from './seed/accounts.js';
import { emulatorEnvironment, emulatorLogPath } from './stack/emulators.js';
import { runMain } from './stack/lifecycle.js';
import { LOOPBACK, ports, rootDirectory } from './stack/machine.js';
import { assertPortsFree, assertProgramsInstalled, findProgram } from './stack/prerequisites.js';
import { runProgram } from './stack/runProgram.js';
import { startStack } from './stack/startStack.js';

await runMain(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  assertProgramsInstalled();
  await assertPortsFree(ports);
  if (!process.env.FFMPEG_PATH && !findProgram('ffmpeg')) {
    console.warn('ffmpeg is not on PATH: publishing video and audio will fail until it is.');
  }

  console.log('Starting the emulators and loading the sample content…');
  Object.assign(process.env, emulatorEnvironment);
  const publicHost = values.lan ? getLanAddress() : LOOPBACK;
  const fixtures = bindFixtures(await startStack({ publicHost, isSeeded: true }));
  // The Functions emulator never fires a schedule by itself.
  setInterval(() => fixtures.runAllSchedules().catch(console.error), MINUTE_MS);
  printInstructions();

  const hostFlag = values.lan ? '--lan' : '--localhost';
  return runProgram('expo', ['start', 'dev', hostFlag, '--port', String(ports.preview)], {
    cwd: rootDirectory,
  });
});

function getLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) throw new Error('--lan needs an IPv4 network address, and found none.');
  return lanInterface.address;
}

function printInstructions() {
  console.log(`\nPreview: http://localhost:${ports.preview}`);
  console.log(`Function logs: ${emulatorLogPath}`);
  console.log('\nTest logins (tap one in the dev panel, which also shows sign-in codes):');
  for (const { email, description } of TEST_LOGINS) {
    console.log(`  ${email.padEnd(24)}${description}`);
  }
  console.log();
}
