const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');

// Firestore's React Native build needs XMLHttpRequest, so tests use its Node build.
const NODE_BUILD_PATTERN = /^(firebase\/|@firebase\/(?!auth$)|@grpc\/)/;

module.exports = function resolveModule(request, options) {
  if (!NODE_BUILD_PATTERN.test(request)) return resolveForReactNative(request, options);
  return options.defaultResolver(request, {
    ...options,
    conditions: ['node', 'require', 'default'],
  });
};
