import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useIsFollowing } from '../../hooks/discovery/useFollow';
import { shareProfile } from '../../hooks/discovery/useProfile';
import { showActionMenu } from '../../hooks/overlays';
import { useBlockUser } from '../../hooks/safety/useBlockUser';
import { spacing } from '../../theme';
import { FollowButton } from './FollowButton';
import { ProfileLayout } from './ProfileLayout';
import { SubscribeButton } from './SubscribeButton';

/** Another user's profile. */
export function CreatorProfile({ profile, onRefresh }) {
  const navigation = useNavigation();
  const blockUser = useBlockUser();
  const userId = profile.id;
  const isFollowing = useIsFollowing(userId, profile.isFollowing);
  const followerCount = profile.followerCount + Number(isFollowing) - Number(profile.isFollowing);

  function openMenu() {
    const reportUser = () =>
      navigation.navigate('Report', { targetType: 'user', targetId: userId, userId });
    const blockAndLeave = async () => {
      if (await blockUser(profile)) navigation.goBack();
    };
    showActionMenu({
      title: `@${profile.handle}`,
      actions: [
        { label: 'Share profile', icon: Share2, onPress: () => shareProfile(profile) },
        { label: 'Report', icon: Flag, onPress: reportUser },
        { label: 'Block', icon: Ban, isDestructive: true, onPress: blockAndLeave },
      ],
    });
  }

  return (
    <ProfileLayout
      profile={{ ...profile, followerCount }}
      onRefresh={onRefresh}
      rightButton={
        <IconButton icon={Ellipsis} label="Profile options" variant="overlay" onPress={openMenu} />
      }
    >
      <View style={styles.actions}>
        <FollowButton
          userId={userId}
          isInitiallyFollowing={profile.isFollowing}
          style={styles.action}
        />
        <SubscribeButton creator={profile} style={styles.action} />
      </View>
    </ProfileLayout>
  );
}

const styles = StyleSheet.create({
  // Wrapping keeps a price whole at large text sizes.
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
