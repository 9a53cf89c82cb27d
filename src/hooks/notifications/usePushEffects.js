import { StackActions, useNavigation } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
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
        dismissOverlays();
        openTarget(navigation, data.target ?? NOTIFICATIONS_TAB);
      }, userId),
    [navigation, userId],
  );
}

/** `navigate` would give an open screen of that name new params, and its typed text another subject. */
function openTarget(navigation, { route, params }) {
  const currentRoute = navigation.getCurrentRoute();
  if (route === NOTIFICATIONS_TAB.route) {
    navigation.navigate(route, params, { pop: true });
  } else if (hashKey([route, params]) !== hashKey([currentRoute?.name, currentRoute?.params])) {
    navigation.dispatch(StackActions.push(route, params));
  }
}
