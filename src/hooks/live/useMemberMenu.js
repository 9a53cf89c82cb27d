import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Headphones from 'lucide-react-native/icons/headphones';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import X from 'lucide-react-native/icons/x';
import { confirmAction, showActionMenu, showToast } from '../../stores/overlayStore';
import { isolateText } from '../../../functions/common/isolateText';
import { listHostActions } from '../../utils/sessionStatus';
import { useBlockUser } from '../safety/useBlockUser';
import { useModerateMember } from './useRoomActions';

const HOST_ACTION_ITEMS = {
  invite: { label: 'Invite to speak', icon: Mic, result: 'was invited to speak' },
  cancelInvitation: { label: 'Cancel invitation', icon: X },
  mute: { label: 'Mute microphone', icon: MicOff },
  allowUnmute: { label: 'Allow to unmute', icon: Mic, result: 'can unmute now' },
  demote: { label: 'Move to listeners', icon: Headphones },
  muteChat: { label: 'Mute in chat', icon: MessageCircleOff, result: 'can’t chat now' },
  unmuteChat: { label: 'Unmute in chat', icon: MessageCircle, result: 'can chat again' },
  remove: { label: 'Remove from room', icon: UserMinus, result: 'was removed' },
  block: { label: 'Block from room', icon: Ban, result: 'was blocked', isDestructive: true },
};

/**
 * Returns `openMemberMenu(user, messageId?)`, which lists what the user can do about another person.
 * @param {Function} [openScreen] Replaces `navigation.navigate`, for use from a sheet.
 */
export function useMemberMenu({ sessionId, session, members, isHost }, openScreen) {
  const navigation = useNavigation();
  const blockUser = useBlockUser();
  const moderation = useModerateMember(sessionId);
  const navigate = openScreen ?? navigation.navigate;

  async function applyHostAction(user, action) {
    if (action === 'block' && !(await confirmRoomBlock(user))) return;
    const { result } = HOST_ACTION_ITEMS[action];
    moderation.mutate(
      { userId: user.id, action },
      { onSuccess: () => result && showToast(`${isolateText(user.displayName)} ${result}.`) },
    );
  }

  return function openMemberMenu(user, messageId) {
    const member = members.find(({ id }) => id === user.id);
    const report = {
      targetType: messageId ? 'message' : 'user',
      targetId: messageId ?? user.id,
      parentId: sessionId,
      userId: user.id,
    };
    const hostActions = isHost ? listHostActions(session.type, member) : [];
    showActionMenu({
      title: member ? `${isolateText(member.displayName)} · @${member.handle}` : user.displayName,
      actions: [
        ...hostActions.map((action) => ({
          ...HOST_ACTION_ITEMS[action],
          onPress: () => applyHostAction(user, action),
        })),
        !isHost && {
          label: 'View profile',
          icon: User,
          onPress: () => navigate('Profile', { userId: user.id }),
        },
        {
          label: messageId ? 'Report message' : 'Report',
          icon: Flag,
          onPress: () => navigate('Report', report),
        },
        !isHost && {
          label: 'Block',
          icon: Ban,
          isDestructive: true,
          onPress: () => blockUser(member ?? user),
        },
      ],
    });
  };
}

function confirmRoomBlock({ displayName }) {
  return confirmAction({
    title: `Block ${displayName}?`,
    message: 'They’ll be removed now and can’t rejoin this room.',
    confirmLabel: 'Block',
    isDestructive: true,
  });
}
