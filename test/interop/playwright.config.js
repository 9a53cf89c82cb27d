import { browserConfig } from '../../e2e/support/browserConfig.js';

export default browserConfig;
