import { useNavigation } from '@react-navigation/native';
import BookUser from 'lucide-react-native/icons/book-user';
import UserSearch from 'lucide-react-native/icons/user-search';
import { EmptyView } from '../../components/EmptyView';
import { PermissionNotice } from '../../components/PermissionNotice';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Section } from '../../components/Section';
import { formatQuantity } from '../../utils/format';
import { FollowableUserRow } from '../profile/FollowableUserRow';

/** Shows the state of a `useFriendSearch` mutation. */
export function FriendResults({ search }) {
  const navigation = useNavigation();
  const { data: users, error, isIdle, isError, mutate } = search;

  if (isIdle) {
    return (
      <EmptyView
        icon={BookUser}
        title="See who’s already here"
        message="Your contacts’ numbers and emails are scrambled on this phone, checked once and never stored. Nobody is messaged."
      />
    );
  }
  if (error?.reason === 'contacts-denied') {
    return (
      <PermissionNotice
        icon={BookUser}
        title="Contacts access is off"
        message="Allow it in Settings to find people you know. Fondly uses your contacts for nothing else."
      />
    );
  }
  if (!users) return <QueryPlaceholder query={{ isError, error, refetch: () => mutate() }} />;
  if (users.length === 0) {
    return (
      <EmptyView
        icon={UserSearch}
        title="No friends found yet"
        message="Only people who chose to be found show up here."
        actionLabel="Explore creators"
        onAction={() => navigation.popTo('Tabs', { screen: 'Explore' })}
      />
    );
  }

  return (
    <Section title={`${formatQuantity(users.length, 'contact')} on Fondly`}>
      {users.map((user) => (
        <FollowableUserRow key={user.id} user={user} />
      ))}
    </Section>
  );
}
