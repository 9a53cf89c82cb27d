import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from './App';
import { billing } from './src/adapters/billing';
import { startCrashReporting } from './src/adapters/crashReporting';
import { createFirebase } from './src/adapters/firebase';
import { phoneAdapters } from './src/adapters/phoneAdapters';
import { push } from './src/adapters/push';
import { readAppConfig } from './src/utils/appConfig';

const config = readAppConfig(Constants.expoConfig.extra);
startCrashReporting(config.sentryDsn);

const adapters = {
  ...phoneAdapters,
  billing,
  push,
  clock: { now: () => Date.now() },
  firebase: createFirebase(config.firebase),
  links: config.links,
};

registerRootComponent(() => <App adapters={adapters} />);
