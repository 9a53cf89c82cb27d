import { nodeProject } from './nodeProject.js';

export default {
  ...nodeProject,
  testMatch: ['<rootDir>/test/**/*.exports.test.js'],
  testTimeout: 900_000,
};
