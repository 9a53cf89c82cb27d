import { createExpoConfig } from './plugins/expoConfig.cjs';

export default createExpoConfig('.');
