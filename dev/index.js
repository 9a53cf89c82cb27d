import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { useConnectionStore } from '../src/stores/connectionStore';
import { createDevAppAdapters } from './app/devAppAdapters';
import { DevPanel } from './panel/DevPanel';

// Required on demand, because the phone's native modules throw when a browser evaluates them.
const device =
  Platform.OS === 'web' ? require('./browser').device : require('./app/phoneDevice').device;
const adapters = createDevAppAdapters(device);
const navigationRef = createNavigationContainerRef();

// End-to-end tests drive sign-in, navigation and the fakes through this object.
globalThis.fondlyDev = { adapters, navigationRef, connectionStore: useConnectionStore };

registerRootComponent(() => (
  <App adapters={adapters} navigationRef={navigationRef}>
    <DevPanel adapters={adapters} />
  </App>
));
