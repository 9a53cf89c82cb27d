import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { usePickAvatar } from '../../hooks/onboarding/useProfileSetup';
import { radii, spacing } from '../../theme';

const AVATAR_SIZE = 96;

/** `photo` is a picked photo, null when the avatar is to be removed, or undefined when unchanged. */
export function AvatarEditor({ user, photo, onChange }) {
  const pickMutation = usePickAvatar();
  const avatarKey = photo === undefined ? user.avatarKey : null;
  const hasPhoto = Boolean(photo ?? avatarKey);
  const pickPhoto = () =>
    pickMutation.mutate(undefined, { onSuccess: (picked) => picked && onChange(picked) });

  return (
    <View style={styles.editor}>
      {photo ? (
        <Image
          accessible
          accessibilityLabel="Your new photo"
          source={{ uri: photo.uri }}
          style={styles.photo}
        />
      ) : (
        <Avatar user={{ displayName: user.displayName, avatarKey }} size={AVATAR_SIZE} />
      )}
      <View style={styles.actions}>
        <Button
          label={hasPhoto ? 'Change photo' : 'Add a photo'}
          icon={Camera}
          variant="secondary"
          isCompact
          onPress={pickPhoto}
        />
        {hasPhoto && (
          <Button label="Remove photo" variant="text" isCompact onPress={() => onChange(null)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  photo: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: radii.full },
  actions: { flexGrow: 1 },
});
