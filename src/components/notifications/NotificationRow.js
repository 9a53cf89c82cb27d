import { StyleSheet, View } from 'react-native';
import {
  describeNotification,
  formatNotificationHeadline,
} from '../../../functions/common/notifications';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatAge } from '../../utils/format';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { MediaImage } from '../MediaImage';
import { PressableScale } from '../PressableScale';
import { NotificationAvatar } from './NotificationAvatar';

const MAX_QUOTED_LINE_COUNT = 2;

/** `trailing` is a control beside the row. A notice's text is never truncated, because it may have no target. */
export function NotificationRow({ notification, now, trailing, onPress }) {
  const { type, actors, body, post, isNew, isLive, createdAt } = notification;
  const { subject, action } = describeNotification(notification);
  const age = formatAge(createdAt, now);
  const labelParts = [isNew && 'New', formatNotificationHeadline(notification), body, age];
  const Container = onPress ? PressableScale : View;

  return (
    <View style={[styles.row, isNew && styles.newRow]}>
      <Container
        accessible
        aria-label={labelParts.filter(Boolean).join(', ')}
        style={styles.content}
        {...(onPress && { onPress })}
      >
        <NotificationAvatar type={type} actors={actors} />
        <View style={styles.text}>
          <AppText align="left">
            <AppText weight="bold">{subject}</AppText>
            {action && ` ${action}`}
          </AppText>
          {Boolean(body) && (
            <AppText
              color="textMuted"
              align="left"
              numberOfLines={actors.length > 0 ? MAX_QUOTED_LINE_COUNT : undefined}
            >
              {body}
            </AppText>
          )}
          <View style={styles.age}>
            {isNew && <View style={styles.newDot} />}
            <AppText variant="caption" color={isNew ? 'accent' : 'textMuted'}>
              {age}
            </AppText>
          </View>
        </View>
        {isLive && <Badge label="LIVE" tone="live" />}
        {post?.thumbnail && (
          <MediaImage
            link={post.thumbnail}
            isExclusive={post.access === 'exclusive'}
            style={styles.thumbnail}
          />
        )}
      </Container>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
  newRow: { backgroundColor: colors.surface },
  // At large text sizes `trailing` wraps below, which keeps this width for the text.
  content: { flex: 1, minWidth: 210, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  age: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  newDot: { width: 6, height: 6, backgroundColor: colors.accent, borderRadius: radii.full },
  thumbnail: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.small,
  },
});
