import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useIsFollowing, useSetFollowing } from '../../hooks/discovery/useFollow';
import { useUserId } from '../../hooks/useAccount';

/** @param {boolean} [props.isInitiallyFollowing] The state that came with the list or profile. */
export function FollowButton({ userId, isInitiallyFollowing, style }) {
  const ownId = useUserId();
  const isFollowing = useIsFollowing(userId, isInitiallyFollowing);
  const followChange = useSetFollowing();
  if (userId === ownId) return null;

  return (
    <Button
      label={isFollowing ? 'Following' : 'Follow'}
      variant={isFollowing ? 'secondary' : 'primary'}
      isCompact
      onPress={() => followChange.mutate({ userId, isFollowing: !isFollowing })}
      style={[styles.button, style]}
    />
  );
}

// Fits both labels, so that a row does not shift on a tap.
const styles = StyleSheet.create({ button: { minWidth: 100 } });
