import { useEffect } from 'react';
import { reportError } from '../../adapters/crashReporting';
import { recoverDrafts, startFileCleanup } from '../../stores/draftFiles';
import { startUploadQueue } from '../../stores/uploadQueue';
import { useUserId } from '../useAccount';
import { useIsOnline } from '../useConnection';
import { useUploadPauseState } from './useUploadPauseState';

/** Keeps uploads running on every screen. A pause aborts them, and they resume from the stored parts. */
export function useUploadQueueRunner() {
  const userId = useUserId();
  const isOnline = useIsOnline();
  const canUpload = useUploadPauseState() === null;

  useEffect(() => {
    recoverDrafts().catch(reportError);
    return startFileCleanup(reportError);
  }, []);

  useEffect(
    () => (isOnline ? startUploadQueue({ userId, canUpload }) : undefined),
    [userId, isOnline, canUpload],
  );
}
