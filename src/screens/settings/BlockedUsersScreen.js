import Ban from 'lucide-react-native/icons/ban';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { EmptyView } from '../../components/EmptyView';
import { PagedList } from '../../components/PagedList';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useBlockedUsers } from '../../hooks/safety/useBlockedUsers';
import { BlockedUserRow } from './BlockedUserRow';

export function BlockedUsersScreen() {
  const blockedUsersQuery = useBlockedUsers();

  return (
    <ScreenLayout title="Blocked accounts">
      <PagedList
        query={blockedUsersQuery}
        skeleton={<CardsSkeleton heights={[74, 74, 74]} />}
        renderItem={({ item }) => <BlockedUserRow key={item.id} user={item} />}
        emptyView={
          <EmptyView
            icon={Ban}
            title="You haven’t blocked anyone"
            message="Block someone from their profile, and you won’t see each other anywhere on Fondly."
          />
        }
      />
    </ScreenLayout>
  );
}
