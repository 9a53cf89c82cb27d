import { initializeApp } from 'firebase-admin/app';
import { createProductionAdapters, SECRET_NAMES } from './src/adapters/productionAdapters.js';
import { createFunctions } from './src/createFunctions.js';

const app = initializeApp();

export const fondly = createFunctions({
  app,
  secretNames: SECRET_NAMES,
  createAdapters: () => createProductionAdapters(app, process.env),
});
