/** A failure with a machine-readable `reason`, which `getErrorMessage` maps to the user's words. */
export class AppError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.reason = reason;
    this.details = details;
  }
}
