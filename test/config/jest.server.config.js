import { nodeProject } from './nodeProject.js';

export default {
  ...nodeProject,
  testMatch: ['<rootDir>/{functions,dev,test}/**/*.server.test.js'],
  testTimeout: 120_000,
  maxWorkers: '75%',
  workerIdleMemoryLimit: '1GB',
};
