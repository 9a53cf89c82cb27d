const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps Node's networking globals, which jest-expo replaces, so that screens can reach the emulators. */
module.exports = class ScreenEnvironment extends ReactNativeEnvironment {
  timers = new Set();

  constructor(...args) {
    super(...args);
    this.global.nodeGlobals = {
      fetch,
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
