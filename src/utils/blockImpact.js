/** Returns the warning about the subscriptions that a block would end, or an empty string. */
export function describeBlockImpact({ isCallerSubscribed, isUserSubscribed }) {
  return [
    isCallerSubscribed &&
      'You subscribe to them. Your access ends now, but the store keeps charging until you cancel there.',
    isUserSubscribed &&
      'They subscribe to you. Their access ends now, you stop earning from it, and we’ll tell them how to cancel.',
  ]
    .filter(Boolean)
    .join('\n\n');
}
