import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { getAdapters } from '../../adapters/registry';
import { registerPushDevice } from '../../services/pushService';
import { waitForFeedRequests } from '../discovery/useFeed';
import { dismissOverlays } from '../overlays';
import { useUserId } from '../useAccount';
import { useIsOnline } from '../useConnection';
import { useIsPushDenied } from './useIsPushDenied';

const NOTIFICATIONS_TAB = { route: 'Tabs', params: { screen: 'Notifications' } };

/** Registers this device for the account, and opens the target of a tapped push message. */
export function usePushEffects() {
  const navigation = useNavigation();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const isPushDenied = useIsPushDenied();

  // `isPushDenied` changes when the user allows notifications in the phone's Settings.
  useEffect(() => {
    if (!isOnline || isPushDenied === undefined) return undefined;
    let isCurrent = true;
    // Neither the request nor the permission prompt may delay Home.
    waitForFeedRequests().then(() => isCurrent && registerPushDevice());
    return () => {
      isCurrent = false;
    };
  }, [isOnline, isPushDenied]);

  useEffect(
    () =>
      getAdapters().push.onMessage((data) => {
        if (data?.recipientId !== userId) return;
        const { route, params } = data.target ?? NOTIFICATIONS_TAB;
        dismissOverlays();
        navigation.navigate(route, params, { pop: route === NOTIFICATIONS_TAB.route });
      }),
    [navigation, userId],
  );
}
