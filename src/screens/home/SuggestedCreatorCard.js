import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PressableScale } from '../../components/PressableScale';
import { ProfilePhoto } from '../../components/profile/ProfilePhoto';
import { spacing } from '../../theme';
import { formatQuantity } from '../../utils/format';
import { FollowButton } from '../profile/FollowButton';

export function SuggestedCreatorCard({ creator, style }) {
  const navigation = useNavigation();

  return (
    <Card style={[styles.card, style]}>
      <PressableScale
        onPress={() => navigation.push('Profile', { userId: creator.id })}
        style={styles.profile}
      >
        <ProfilePhoto user={creator} initialsSize={64} style={styles.photo} />
        <View style={styles.text}>
          <AppText weight="bold" align="left" numberOfLines={2}>
            {creator.displayName}
          </AppText>
          <AppText variant="caption" color="textMuted" align="left" numberOfLines={2}>
            {creator.bio || formatQuantity(creator.followerCount, 'follower')}
          </AppText>
        </View>
      </PressableScale>
      <FollowButton userId={creator.id} style={styles.follow} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  profile: { flexGrow: 1 },
  photo: { aspectRatio: 4 / 3 },
  text: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  follow: { margin: spacing.sm, paddingHorizontal: 0 },
});
