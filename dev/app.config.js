import { createExpoConfig } from '../plugins/expoConfig.cjs';

export default {
  ...createExpoConfig('..'),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/icon.png' },
};
