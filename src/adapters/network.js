import NetInfo from '@react-native-community/netinfo';

// The default reachability check polls a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `onChange({ isOnline, isWifi })` now and on each change. Returns the unsubscribe function. */
  subscribe(onChange) {
    return NetInfo.addEventListener(({ isConnected, type }) =>
      onChange({ isOnline: isConnected !== false, isWifi: type === 'wifi' || type === 'ethernet' }),
    );
  },
};
