import { usePushTokenRevocation } from '../hooks/notifications/usePushTokenRevocation';

/** Runs the work that continues while no account is signed in. */
export function SignedOutEffects() {
  usePushTokenRevocation();
  return null;
}
