import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { getCurrentTime } from '../../hooks/time';
import { spacing } from '../../theme';
import { FollowButton } from '../profile/FollowButton';

export function NotificationItem({ notification }) {
  const navigation = useNavigation();
  const { type, actors, target, sectionTitle, isFollowing } = notification;

  return (
    <>
      {sectionTitle && (
        <AppText variant="overline" color="textMuted" role="heading" style={styles.sectionTitle}>
          {sectionTitle}
        </AppText>
      )}
      <NotificationRow
        notification={notification}
        now={getCurrentTime()}
        onPress={target && (() => navigation.navigate(target.route, target.params))}
        trailing={
          type === 'follow' && (
            <FollowButton userId={actors[0].id} isInitiallyFollowing={isFollowing} />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ sectionTitle: { padding: spacing.sm } });
