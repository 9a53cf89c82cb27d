import { useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { matchesHiddenWordDigest } from '../../../functions/common/hiddenWordDigests';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';

const DELETED_USER_NAME = 'Deleted user';

/** Draws nothing for a message that matches `hiddenWordDigests`. */
export function ChatMessageRow({ message, avatarKey, isFromHost, hiddenWordDigests, onPress }) {
  const hasHiddenWord = useMemo(
    () => matchesHiddenWordDigest(message.text, hiddenWordDigests),
    [message.text, hiddenWordDigests],
  );
  if (hasHiddenWord) return null;

  const displayName = message.displayName ?? DELETED_USER_NAME;
  return (
    <Pressable
      role="button"
      aria-label={`${displayName}: ${message.text}`}
      disabled={!onPress}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Avatar user={{ displayName, avatarKey }} size={30} />
      <View style={styles.text}>
        <View style={styles.sender}>
          <AppText variant="badge" numberOfLines={1} style={styles.name}>
            {displayName}
          </AppText>
          {isFromHost && (
            <AppText variant="badge" color="credit">
              Host
            </AppText>
          )}
        </View>
        <AppText color="white">{message.text}</AppText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: spacing.xs,
    padding: 6,
    paddingRight: spacing.md,
    backgroundColor: colors.scrim,
    borderRadius: radii.media,
  },
  pressed: { backgroundColor: colors.glass },
  text: { flexShrink: 1 },
  sender: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1, opacity: 0.85 },
});
