import { Button } from '../../components/Button';
import { useIsFollowing, useSetFollowing } from '../../hooks/discovery/useFollow';
import { useUserId } from '../../hooks/useAccount';

/** @param {boolean} [props.isInitiallyFollowing] The state that came with the list or profile. */
export function FollowButton({ userId, isInitiallyFollowing, ...buttonProps }) {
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
      {...buttonProps}
    />
  );
}
