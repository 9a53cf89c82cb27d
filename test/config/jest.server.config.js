import { nodeProject } from './nodeProject.js';

export default {
  ...nodeProject,
  testMatch: ['<rootDir>/{functions,dev,test}/**/*.server.test.js'],
  testTimeout: 120_000,
  // Tests of outages make the handlers log errors. `--silent=false` shows them.
  silent: true,
  maxWorkers: '75%',
  workerIdleMemoryLimit: '1GB',
};
