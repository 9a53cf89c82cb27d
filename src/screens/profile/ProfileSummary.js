import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProfileHero } from '../../components/profile/ProfileHero';
import { ProfileStat } from '../../components/profile/ProfileStat';
import { colors, radii, spacing } from '../../theme';

/** The hero and the panel that overlaps it. `children` continue the panel. */
export function ProfileSummary({ profile, children }) {
  const navigation = useNavigation();
  const { id: userId, handle, subscriberCount, followerCount, followingCount } = profile;
  const openFollows = (relation) => navigation.push('Follows', { userId, handle, relation });

  return (
    <View>
      <ProfileHero profile={profile} />
      <View style={styles.panel}>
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
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  stats: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
});
