import { Button } from '../../components/Button';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useFriendSearch } from '../../hooks/friends/useFriendSearch';
import { useIsOnline } from '../../hooks/useConnection';
import { DiscoverySwitch } from './DiscoverySwitch';
import { FriendResults } from './FriendResults';

export function FindFriendsScreen() {
  const search = useFriendSearch();
  const isOnline = useIsOnline();
  const isSearchOffered = search.isIdle || search.error?.reason === 'contacts-denied';

  return (
    <ScreenLayout
      title="Find friends"
      isScrollable
      footer={
        isSearchOffered && (
          <Button
            label="Check my contacts"
            variant={search.isIdle ? 'primary' : 'secondary'}
            isDisabled={!isOnline}
            onPress={() => search.mutate()}
          />
        )
      }
    >
      <DiscoverySwitch />
      <FriendResults search={search} />
    </ScreenLayout>
  );
}
