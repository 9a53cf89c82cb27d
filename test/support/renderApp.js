import { createNavigationContainerRef } from '@react-navigation/native';
import { act, cleanup, configure, render, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signOut } from 'firebase/auth';
import { App } from '../../App';
import { createDevAppAdapters } from '../../dev/app/devAppAdapters';
import { BASE_PORTS } from '../../dev/settings';
import { phoneAdapters } from '../../src/adapters/phoneAdapters';
import { queryClient } from '../../src/stores/queryClient';

configure({ asyncUtilTimeout: 30_000 });

let reportNetworkState;

const network = {
  subscribe(onChange) {
    reportNetworkState = onChange;
    onChange({ isOnline: true, isWifi: true });
    return () => {};
  },
};

const devAdapters = createDevAppAdapters({
  host: '127.0.0.1',
  previewPort: BASE_PORTS.preview + Number(process.env.PORT_OFFSET ?? 0),
  adapters: { ...phoneAdapters, network },
  authPersistence: inMemoryPersistence,
});

export const { fixtures } = devAdapters.dev;

/**
 * Renders the whole app against the running stack: signed in as `user` and on `route`, if given.
 * @param {object} [options.adapters] Replace the dev adapters of the same names.
 */
export async function renderApp({ user, route, params, adapters } = {}) {
  const navigationRef = createNavigationContainerRef();
  if (user) await devAdapters.dev.signInAs(user.id);
  render(<App adapters={{ ...devAdapters, ...adapters }} navigationRef={navigationRef} />);

  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  const navigate = (...args) => act(async () => navigationRef.navigate(...args));
  if (route) await navigate(route, params);
  return { adapters: devAdapters, navigate };
}

export function setOnline(isOnline) {
  return act(async () => reportNetworkState({ isOnline, isWifi: isOnline }));
}

// Listeners and responses arrive from the emulators at any time, so updates cannot be wrapped in `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  await signOut(devAdapters.firebase.auth);
  queryClient.clear();
});

afterAll(() => deleteApp(devAdapters.firebase.auth.app));
