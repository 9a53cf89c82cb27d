import { browserConfig } from '../support/browserConfig.js';

export default browserConfig;
