import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { getErrorMessage } from '../utils/errorMessages';
import { EmptyView } from './EmptyView';
import { RowsSkeleton } from './RowsSkeleton';

/** Shows why a query has no data yet: it is offline, it failed, or it is loading. */
export function QueryPlaceholder({ query, skeleton = <RowsSkeleton /> }) {
  if (query.isPaused) {
    return (
      <EmptyView
        icon={WifiOff}
        tone="neutral"
        title="Not available offline"
        message="This will load as soon as you’re back online."
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyView
        icon={CloudAlert}
        tone="danger"
        title="That didn’t load"
        message={getErrorMessage(query.error)}
        actionLabel="Retry"
        onAction={query.refetch}
      />
    );
  }
  return (
    <View accessible aria-busy aria-label="Loading">
      {skeleton}
    </View>
  );
}
