import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { StepLayout } from '../../components/onboarding/StepLayout';
import { usePickAvatar } from '../../hooks/onboarding/useProfileSetup';
import { radii, spacing } from '../../theme';

const AVATAR_SIZE = 168;

export function AvatarStep({ layoutProps, profile, onChange, onNext }) {
  const avatarPicker = usePickAvatar();
  const pickAvatar = () =>
    avatarPicker.mutate(undefined, { onSuccess: (avatar) => avatar && onChange({ avatar }) });

  return (
    <StepLayout
      {...layoutProps}
      question="Add a photo"
      explanation="People are quicker to follow a face. You can also add one later."
      footer={
        <Button
          label={profile.avatar ? 'Continue' : 'Skip for now'}
          variant={profile.avatar ? 'primary' : 'secondary'}
          onPress={onNext}
        />
      }
    >
      <View style={styles.picker}>
        {profile.avatar ? (
          <Image
            accessible
            accessibilityLabel="Your photo"
            source={{ uri: profile.avatar.uri }}
            style={styles.photo}
          />
        ) : (
          <Avatar user={{ displayName: profile.displayName }} size={AVATAR_SIZE} />
        )}
        <Button
          label={profile.avatar ? 'Choose another' : 'Choose a photo'}
          icon={Camera}
          variant={profile.avatar ? 'secondary' : 'primary'}
          isCompact
          onPress={pickAvatar}
        />
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center', gap: spacing.xl, paddingTop: spacing.lg },
  photo: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: radii.full },
});
