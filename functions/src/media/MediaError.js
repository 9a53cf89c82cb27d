/** A fault of the file itself, which no retry can fix. `reason` becomes the post's `failureReason`. */
export class MediaError extends Error {
  constructor(reason, message) {
    super(message);
    this.name = 'MediaError';
    this.reason = reason;
  }
}
