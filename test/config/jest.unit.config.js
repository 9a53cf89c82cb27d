import { nodeProject } from './nodeProject.js';

export default {
  ...nodeProject,
  testMatch: ['<rootDir>/{src,functions,dev,test}/**/*.test.js'],
  testPathIgnorePatterns: ['/node_modules/', '\\.(server|screen|exports)\\.test\\.js$'],
  testTimeout: 60_000,
};
