import { browserConfig } from './support/browserConfig.js';

export default { ...browserConfig, testIgnore: '**/e2e/screenshots/**' };
