let installedAdapters;

/** Called once by App with what its entry point passed in. */
export function installAdapters(adapters) {
  installedAdapters = adapters;
}

export function getAdapters() {
  return installedAdapters;
}
