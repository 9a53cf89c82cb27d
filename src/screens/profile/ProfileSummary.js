import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { PANEL_OVERLAP, ProfilePanel } from '../../components/profile/ProfilePanel';
import { ProfilePhoto } from '../../components/profile/ProfilePhoto';
import { ProfileStat } from '../../components/profile/ProfileStat';
import { colors, spacing } from '../../theme';

/** The hero and the panel that overlaps it. `children` continue the panel. */
export function ProfileSummary({ profile, heroHeight, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { id: userId, handle, subscriberCount, followerCount, followingCount } = profile;
  const openFollows = (relation) => navigation.push('Follows', { userId, handle, relation });

  return (
    <View>
      <ProfilePhoto
        user={profile}
        initialsSize={96}
        style={{ height: heroHeight, paddingTop: insets.top, paddingBottom: PANEL_OVERLAP }}
      />
      <ProfilePanel>
        <View>
          <AppText variant="title" role="heading" align="left">
            {profile.displayName}
          </AppText>
          <AppText variant="label" color="textMuted">
            @{handle}
          </AppText>
        </View>
        {Boolean(profile.bio) && <AppText>{profile.bio}</AppText>}
        <View style={styles.stats}>
          <ProfileStat
            count={subscriberCount}
            label={subscriberCount === 1 ? 'Subscriber' : 'Subscribers'}
            onPress={profile.isOwn ? () => navigation.navigate('Subscribers') : undefined}
          />
          <ProfileStat
            count={followerCount}
            label={followerCount === 1 ? 'Follower' : 'Followers'}
            onPress={() => openFollows('followers')}
          />
          <ProfileStat
            count={followingCount}
            label="Following"
            onPress={() => openFollows('following')}
          />
        </View>
        {children}
      </ProfilePanel>
    </View>
  );
}

const styles = StyleSheet.create({
  stats: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
});
