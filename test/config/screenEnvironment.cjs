const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Loading the app blocks the event loop past a server's idle timeout, so a pooled socket can be dead. */
function fetchWithoutKeepAlive(input, init) {
  const request = new Request(input, init);
  request.headers.set('Connection', 'close');
  return fetch(request);
}

/** Keeps Node's networking globals, which jest-expo replaces, so that screens can reach the emulators. */
module.exports = class ScreenEnvironment extends ReactNativeEnvironment {
  timers = new Set();

  constructor(...args) {
    super(...args);
    this.global.nodeGlobals = {
      fetch: fetchWithoutKeepAlive,
      Headers,
      Request,
      Response,
      URL,
      URLSearchParams,
      TextDecoder,
    };
    this.global.setTimeout = (...timerArgs) => this.trackTimer(setTimeout(...timerArgs));
    this.global.setInterval = (...timerArgs) => this.trackTimer(setInterval(...timerArgs));
  }

  trackTimer(timer) {
    this.timers.add(timer);
    return timer;
  }

  /** A toast's or a cache's pending timer would otherwise keep the worker process alive. */
  teardown() {
    this.timers.forEach(clearTimeout);
    return super.teardown();
  }
};
