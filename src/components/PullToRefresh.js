import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useIsOnline } from '../hooks/useConnection';
import { colors } from '../theme';

/**
 * The `refreshControl` of a scroll view. It spins until the promise of `onRefresh` resolves, and
 * does nothing offline. Android passes the scroll view itself in `props`.
 */
export function PullToRefresh({ onRefresh, ...props }) {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    if (!isOnline) return;
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshContent}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
      {...props}
    />
  );
}
