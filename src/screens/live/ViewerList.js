import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Users from 'lucide-react-native/icons/users';
import { AppText } from '../../components/AppText';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { UserRow } from '../../components/UserRow';
import { useMemberMenu } from '../../hooks/live/useMemberMenu';
import { useUserId } from '../../hooks/useAccount';
import { formatCount } from '../../utils/format';
import { describeMember } from '../../utils/sessionStatus';

export function ViewerList({ room }) {
  const navigation = useNavigation();
  const ownId = useUserId();
  const openMemberMenu = useMemberMenu(room, navigation.replace);
  const unlistedCount = room.viewerCount - room.viewers.length;

  if (room.viewers.length === 0) {
    return (
      <EmptyView
        icon={Users}
        title="Nobody’s here yet"
        message="Your followers were told that you’re live."
      />
    );
  }
  return (
    <>
      {room.viewers.map((viewer) => (
        <UserRow
          key={viewer.id}
          user={viewer}
          subtitle={[`@${viewer.handle}`, describeMember(viewer)].filter(Boolean).join(' · ')}
          trailing={
            viewer.id !== ownId && (
              <IconButton
                icon={Ellipsis}
                label={`Options for ${viewer.displayName}`}
                onPress={() => openMemberMenu(viewer)}
              />
            )
          }
        />
      ))}
      {unlistedCount > 0 && (
        <AppText color="textMuted" align="center">
          and {formatCount(unlistedCount)} more
        </AppText>
      )}
    </>
  );
}
