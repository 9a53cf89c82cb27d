import path from 'node:path';
import express from 'express';
import { startHttpServer } from './httpServer.js';
import { LOOPBACK, ports, rootDirectory, runtimeDirectory } from './machine.js';
import { runProgram } from './runProgram.js';

/** Exports the dev entry for the browser and serves it on the preview port. */
export async function startPreviewServer() {
  const outputDirectory = path.join(runtimeDirectory, 'preview');
  const exitCode = await runProgram(
    'expo',
    ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    { cwd: path.join(rootDirectory, 'dev'), stdio: ['ignore', 'ignore', 'inherit'] },
  );
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);

  const server = express()
    .use(express.static(outputDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: outputDirectory }));
  await startHttpServer(server, { port: ports.preview, bindAddress: LOOPBACK });
}
