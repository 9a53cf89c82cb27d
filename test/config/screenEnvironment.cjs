const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps Node's networking globals, which jest-expo replaces, so that screens can reach the emulators. */
module.exports = class ScreenEnvironment extends ReactNativeEnvironment {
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
  }
};
