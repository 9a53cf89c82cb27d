import Bookmark from 'lucide-react-native/icons/bookmark';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FilePen from 'lucide-react-native/icons/file-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ShortcutTile } from '../../components/profile/ShortcutTile';
import { shareProfile, useProfile } from '../../hooks/discovery/useProfile';
import { useOwnProfile } from '../../hooks/useAccount';
import { spacing } from '../../theme';
import { ProfileLayout } from './ProfileLayout';

const SHORTCUTS = [
  { routeName: 'Dashboard', label: 'Dashboard', icon: ChartColumn, tone: 'earnings' },
  { routeName: 'Wallet', label: 'Wallet', icon: Wallet, tone: 'credit' },
  { routeName: 'Drafts', label: 'Drafts', icon: FilePen },
  { routeName: 'SavedPosts', label: 'Saved', icon: Bookmark },
];

/** Reads the user's listened document, so edits and counts show at once, offline too. */
export function OwnProfileScreen({ navigation }) {
  const user = useOwnProfile();
  const profileQuery = useProfile({ userId: user.id });
  const profile = {
    ...user,
    avatar: user.avatarKey && { key: user.avatarKey },
    liveSessions: profileQuery.data?.liveSessions ?? [],
    isOwn: true,
  };

  return (
    <ProfileLayout
      profile={profile}
      onRefresh={profileQuery.refetch}
      rightButton={
        <IconButton
          icon={Settings}
          label="Settings"
          variant="overlay"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <View style={styles.row}>
        <Button
          label="Edit profile"
          icon={Pencil}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('EditProfile')}
          style={styles.button}
        />
        <Button
          label="Share profile"
          icon={Share2}
          variant="secondary"
          isCompact
          onPress={() => shareProfile(user)}
          style={styles.button}
        />
      </View>
      <View style={styles.row}>
        {SHORTCUTS.map(({ routeName, ...tile }) => (
          <ShortcutTile key={routeName} {...tile} onPress={() => navigation.navigate(routeName)} />
        ))}
      </View>
    </ProfileLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
