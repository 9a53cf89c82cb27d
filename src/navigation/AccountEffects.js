import { useBillingEffects } from '../hooks/billing/useBillingEffects';
import { usePushEffects } from '../hooks/notifications/usePushEffects';
import { useOfflineQueueReplay } from '../hooks/offline/useOfflineQueueReplay';
import { usePlaybackEffects } from '../hooks/playback/usePlaybackEffects';
import { useUploadQueueRunner } from '../hooks/publishing/useUploadQueueRunner';
import { useBlockEffects } from '../hooks/safety/useBlockEffects';

/** Runs the work that continues on every screen while an account is signed in. */
export function AccountEffects() {
  useBillingEffects();
  useBlockEffects();
  useOfflineQueueReplay();
  usePlaybackEffects();
  usePushEffects();
  useUploadQueueRunner();
  return null;
}
