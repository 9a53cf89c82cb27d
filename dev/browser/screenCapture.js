/** A browser cannot block capture, so this records the request for tests to read. */
export const screenCapture = {
  isBlocked: false,
  async setBlocked(isBlocked) {
    screenCapture.isBlocked = isBlocked;
  },
};
