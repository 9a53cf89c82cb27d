const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Session replay for browsers would otherwise be bundled into the phone app.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
