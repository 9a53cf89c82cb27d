import { useNavigation } from '@react-navigation/native';
import { UserRow } from '../../components/UserRow';
import { FollowButton } from './FollowButton';

/** A user summary with `isFollowing`. Pressing it calls `onOpen` and opens the profile. */
export function FollowableUserRow({ user, onOpen, ...rowProps }) {
  const navigation = useNavigation();

  function openProfile() {
    onOpen?.();
    navigation.push('Profile', { userId: user.id });
  }

  return (
    <UserRow
      user={user}
      onPress={openProfile}
      trailing={<FollowButton userId={user.id} isInitiallyFollowing={user.isFollowing} />}
      {...rowProps}
    />
  );
}
