const cleanupSteps = [];
let cleanup;

/** Registers a step that runs when the process ends, in reverse order of registration. */
export function addCleanupStep(step) {
  cleanupSteps.unshift(step);
}

/** Runs `main`, then the cleanup steps, and exits with the code that `main` returns. */
export async function runMain(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exitProcess(130));
  process.on('uncaughtException', (error) => {
    console.error(error);
    exitProcess(1);
  });
  try {
    await exitProcess(await main());
  } catch (error) {
    console.error(error.message);
    await exitProcess(1);
  }
}

function exitProcess(exitCode) {
  cleanup ??= (async () => {
    for (const step of cleanupSteps) await step();
    process.exit(exitCode);
  })();
  return cleanup;
}
