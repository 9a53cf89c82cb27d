import { useNavigation } from '@react-navigation/native';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { EmptyView } from '../../components/EmptyView';
import { CoverLayout } from '../../components/live/CoverLayout';
import { SessionSkeleton } from '../../components/live/SessionSkeleton';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';

/** Shown for a session that is loading, failed to load, or is not available to the user. */
export function SessionPlaceholder({ query, isUnavailable }) {
  const navigation = useNavigation();
  return (
    <CoverLayout>
      {isUnavailable || query.error?.reason === 'session-not-found' ? (
        <EmptyView
          icon={RadioTower}
          tone="neutral"
          title="This room isn’t available"
          message="There’s more to watch and hear in Explore."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      ) : (
        <QueryPlaceholder query={query} skeleton={<SessionSkeleton />} />
      )}
    </CoverLayout>
  );
}
