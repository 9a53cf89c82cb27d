import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { MAX_INTEREST_COUNT } from '../../../functions/common/limits';
import { Button } from '../../components/Button';
import { InterestPicker } from '../../components/InterestPicker';
import { StepLayout } from '../../components/onboarding/StepLayout';
import { useCreateProfile } from '../../hooks/onboarding/useProfileSetup';
import { useCancelSignUp } from '../../hooks/onboarding/useSignIn';
import { confirmAction } from '../../hooks/overlays';
import { AvatarStep } from './AvatarStep';
import { NameStep } from './NameStep';

const STEP_COUNT = 3;
const EMPTY_PROFILE = { displayName: '', handle: '', avatar: null, interests: [] };

export function ProfileSetupScreen() {
  const [stepIndex, setStepIndex] = useState(0);
  const [profile, setProfile] = useState(EMPTY_PROFILE);
  const profileCreation = useCreateProfile();
  const cancellation = useCancelSignUp();
  const updateProfile = (fields) => setProfile((current) => ({ ...current, ...fields }));

  useEffect(() => {
    if (stepIndex === 0) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription?.remove();
  }, [stepIndex]);

  async function cancelSignUp() {
    const isConfirmed = await confirmAction({
      title: 'Leave setup?',
      message: 'You can sign in again later and start over.',
      confirmLabel: 'Leave',
      cancelLabel: 'Keep going',
    });
    if (isConfirmed) cancellation.mutate();
  }

  function submitProfile() {
    const { avatar, ...fields } = profile;
    const onError = ({ reason }) => reason === 'handle-taken' && setStepIndex(0);
    profileCreation.mutate({ ...fields, avatarBase64: avatar?.base64 }, { onError });
  }

  const layoutProps = {
    stepIndex,
    stepCount: STEP_COUNT,
    onBack: stepIndex === 0 ? cancelSignUp : () => setStepIndex(stepIndex - 1),
  };
  const stepProps = {
    layoutProps,
    profile,
    onChange: updateProfile,
    onNext: () => setStepIndex(stepIndex + 1),
  };

  if (stepIndex === 0) return <NameStep {...stepProps} />;
  if (stepIndex === 1) return <AvatarStep {...stepProps} />;
  return (
    <StepLayout
      {...layoutProps}
      question="What are you into?"
      explanation={`Pick up to ${MAX_INTEREST_COUNT}. They shape your For You feed.`}
      footer={
        <Button
          label="Start exploring"
          isLoading={profileCreation.isPending || profileCreation.isSuccess}
          onPress={submitProfile}
        />
      }
    >
      <InterestPicker
        interests={profile.interests}
        onChange={(interests) => updateProfile({ interests })}
      />
    </StepLayout>
  );
}
