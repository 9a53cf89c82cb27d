import * as Sentry from '@sentry/react-native';
import { onlineManager } from '@tanstack/react-query';
import { prepareCrashEvent } from '../utils/crashEvent';

/** Without a `dsn`, Sentry stays off. */
export function startCrashReporting(dsn) {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Breadcrumbs would hold signed links and the labels of tapped rows.
    maxBreadcrumbs: 0,
    // The native SDKs store events for later and bypass `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    beforeSend: (event) => prepareCrashEvent(event, onlineManager.isOnline()),
  });
}

export function reportError(error) {
  Sentry.captureException(error);
}
