import { useState } from 'react';
import {
  MAX_BIO_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_INTEREST_COUNT,
} from '../../../functions/common/limits';
import { Button } from '../../components/Button';
import { InterestPicker } from '../../components/InterestPicker';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { useSaveProfile } from '../../hooks/discovery/useProfile';
import { showToast } from '../../hooks/overlays';
import { useOwnProfile } from '../../hooks/useAccount';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { AvatarEditor } from './AvatarEditor';

export function EditProfileScreen({ navigation }) {
  const user = useOwnProfile();
  const { displayName, bio, interests } = user;
  const [initialForm] = useState({ displayName, bio, interests, photo: undefined });
  const [form, setForm] = useState(initialForm);
  const updateForm = (fields) => setForm((current) => ({ ...current, ...fields }));
  const profileSave = useSaveProfile();

  const hasChanges = Object.keys(form).some((field) => form[field] !== initialForm[field]);
  const allowLeaving = useDiscardConfirmation(hasChanges);
  const nameError = validateName(form.displayName);
  const bioError = validateLength(form.bio, MAX_BIO_LENGTH);

  function saveProfile() {
    const fields = { ...form, displayName: form.displayName.trim(), bio: form.bio.trim() };
    profileSave.mutate(fields, {
      onSuccess() {
        showToast('Profile saved');
        allowLeaving();
        navigation.goBack();
      },
    });
  }

  return (
    <ScreenLayout
      title="Edit profile"
      isScrollable
      footer={
        <Button
          label="Save"
          isDisabled={!hasChanges || Boolean(nameError ?? bioError)}
          isLoading={profileSave.isPending}
          onPress={saveProfile}
        />
      }
    >
      <AvatarEditor user={user} photo={form.photo} onChange={(photo) => updateForm({ photo })} />
      <TextField
        label="Name"
        autoComplete="name"
        limit={MAX_DISPLAY_NAME_LENGTH}
        hint={`Your handle stays @${user.handle}.`}
        error={nameError}
        value={form.displayName}
        onChangeText={(text) => updateForm({ displayName: text })}
      />
      <TextField
        label="Bio"
        multiline
        placeholder="Tell people what you make"
        limit={MAX_BIO_LENGTH}
        error={bioError}
        value={form.bio}
        onChangeText={(text) => updateForm({ bio: text })}
      />
      <Section title={`Interests · ${form.interests.length} of ${MAX_INTEREST_COUNT}`}>
        <InterestPicker
          interests={form.interests}
          onChange={(selection) => updateForm({ interests: selection })}
        />
      </Section>
    </ScreenLayout>
  );
}

function validateName(name) {
  return name.trim() === '' ? 'Enter a name.' : validateLength(name, MAX_DISPLAY_NAME_LENGTH);
}

function validateLength(text, maxLength) {
  return text.length > maxLength ? `Use at most ${maxLength} characters.` : undefined;
}
