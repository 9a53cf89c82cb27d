import Constants from 'expo-constants';
import { phoneAdapters } from '../../src/adapters/phoneAdapters';

const [host, previewPort] = Constants.expoConfig.hostUri.split(':');

export const device = { host, previewPort: Number(previewPort), adapters: phoneAdapters };
