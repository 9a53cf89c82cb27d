/** Reads the variables that app.config.js copied at build time, and throws with the name of a missing one. */
export function readAppConfig(variables) {
  function requireVariable(name) {
    if (!variables[name]) throw new Error(`${name} was not set when the app was built`);
    return variables[name];
  }

  return {
    firebase: {
      apiKey: requireVariable('FONDLY_FIREBASE_API_KEY'),
      projectId: requireVariable('FONDLY_FIREBASE_PROJECT_ID'),
      appId: requireVariable('FONDLY_FIREBASE_APP_ID'),
    },
    links: {
      terms: requireVariable('FONDLY_TERMS_URL'),
      privacy: requireVariable('FONDLY_PRIVACY_URL'),
      support: requireVariable('FONDLY_SUPPORT_URL'),
    },
    sentryDsn: variables.FONDLY_SENTRY_DSN,
  };
}
