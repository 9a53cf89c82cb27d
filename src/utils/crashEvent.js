const PERSONAL_TEXT_PATTERN = /https?:\/\/\S+|[^\s@]+@[^\s@]+|\+\d{7,15}/g;

/** Returns a Sentry event without personal data, or null to drop it while offline. */
export function prepareCrashEvent(event, isOnline) {
  if (!isOnline) return null;
  const exceptions = event.exception?.values.map((exception) => ({
    ...exception,
    value: exception.value?.replace(PERSONAL_TEXT_PATTERN, '[redacted]'),
  }));
  return {
    ...event,
    exception: exceptions && { values: exceptions },
    user: undefined,
    request: undefined,
    extra: undefined,
  };
}
