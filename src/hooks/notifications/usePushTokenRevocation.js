import { useEffect } from 'react';
import { revokePushToken } from '../../services/pushService';
import { useConnection } from '../useConnection';

/** Stops the pushes of an account that signed out offline, or whose session the server ended. */
export function usePushTokenRevocation() {
  const { isOnline, isForeground } = useConnection();
  useEffect(() => {
    if (isOnline) revokePushToken();
  }, [isOnline, isForeground]);
}
