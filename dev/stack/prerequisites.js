import { accessSync, constants } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { LOOPBACK } from './machine.js';

const REQUIRED_PROGRAMS = {
  java: 'Java 17 or later, which runs the Firestore emulator',
  firebase: 'the Firebase CLI (npm install -g firebase-tools@14)',
};

/** Returns the path of the first of `names` found on PATH, or undefined. */
export function findProgram(...names) {
  const directories = process.env.PATH.split(path.delimiter);
  return names
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find(isExecutable);
}

export function assertProgramsInstalled() {
  for (const [name, description] of Object.entries(REQUIRED_PROGRAMS)) {
    if (!findProgram(name)) throw new Error(`${name} is not on PATH: install ${description}.`);
  }
}

export async function assertPortsFree(portsByName) {
  for (const [name, port] of Object.entries(portsByName)) {
    if (!(await isPortFree(port))) {
      throw new Error(`Port ${port} (${name}) is in use: free it, or set PORT_OFFSET=100.`);
    }
  }
}

function isExecutable(filePath) {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

function isPortFree(port) {
  return new Promise((resolve) => {
    const server = createServer()
      .once('error', () => resolve(false))
      .listen(port, LOOPBACK, () => server.close(() => resolve(true)));
  });
}
