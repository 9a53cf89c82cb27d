import { useNavigation } from '@react-navigation/native';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '../../components/BackButton';
import { EmptyView } from '../../components/EmptyView';
import { RoomLayout } from '../../components/live/RoomLayout';
import { SessionSkeleton } from '../../components/live/SessionSkeleton';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { spacing } from '../../theme';

/** Stands in for a session that is loading, failed to load, or is not available to the user. */
export function SessionPlaceholder({ query, isUnavailable }) {
  const navigation = useNavigation();
  return (
    <RoomLayout>
      <View style={styles.header}>
        <BackButton icon={X} label="Close" variant="overlay" />
      </View>
      <View style={styles.content}>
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
      </View>
    </RoomLayout>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  content: { flex: 1, justifyContent: 'center', paddingBottom: spacing.xxl },
});
