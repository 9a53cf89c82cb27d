// Usage: node dev/exec.js <emulators|stack|preview> <command> [arguments]
// Runs a command while the named services are up. SEED=1 also loads the sample content.
import { emulatorEnvironment, startEmulators } from './stack/emulators.js';
import { addCleanupStep, runMain } from './stack/lifecycle.js';
import { LOOPBACK, ports } from './stack/machine.js';
import { assertPortsFree, assertProgramsInstalled } from './stack/prerequisites.js';
import { startPreviewServer } from './stack/previewServer.js';
import { runProgram } from './stack/runProgram.js';
import { startStack } from './stack/startStack.js';

const isSeeded = process.env.SEED === '1';

const startServices = {
  async emulators() {
    const emulators = startEmulators({ bindAddress: LOOPBACK, hasFunctions: false });
    addCleanupStep(emulators.stop);
    await emulators.ready;
  },
  stack: () => startStack({ isSeeded }),
  preview: () => Promise.all([startStack({ isSeeded }), startPreviewServer()]),
};

await runMain(async () => {
  const [serviceName, command, ...args] = process.argv.slice(2);
  assertProgramsInstalled();
  await assertPortsFree(ports);
  Object.assign(process.env, emulatorEnvironment);
  await startServices[serviceName]();
  return runProgram(command, args);
});
