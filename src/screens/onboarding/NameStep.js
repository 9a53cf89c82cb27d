import AtSign from 'lucide-react-native/icons/at-sign';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ActivityIndicator } from 'react-native';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../functions/common/limits';
import { Button } from '../../components/Button';
import { StepLayout } from '../../components/onboarding/StepLayout';
import { TextField } from '../../components/TextField';
import { useHandleAvailability } from '../../hooks/onboarding/useProfileSetup';
import { colors, sizes } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';

export function NameStep({ layoutProps, profile, onChange, onNext }) {
  const { isAvailable, isChecking, error, retryCheck } = useHandleAvailability(profile.handle);
  const isNameValid =
    profile.displayName.trim() !== '' && profile.displayName.length <= MAX_DISPLAY_NAME_LENGTH;
  const availableIcon = isAvailable && (
    <CircleCheck size={sizes.iconMedium} color={colors.earnings} />
  );

  return (
    <StepLayout
      {...layoutProps}
      question="What should we call you?"
      explanation="Your name can change any time. Your handle is yours for good."
      footer={
        retryCheck ? (
          <Button label="Retry" onPress={() => retryCheck()} />
        ) : (
          <Button label="Continue" isDisabled={!isNameValid || !isAvailable} onPress={onNext} />
        )
      }
    >
      <TextField
        label="Name"
        autoFocus
        autoComplete="name"
        limit={MAX_DISPLAY_NAME_LENGTH}
        value={profile.displayName}
        onChangeText={(displayName) => onChange({ displayName })}
      />
      <TextField
        label="Handle"
        autoCapitalize="none"
        autoCorrect={false}
        leading={<AtSign size={sizes.iconMedium} color={colors.textMuted} />}
        trailing={isChecking ? <ActivityIndicator color={colors.textMuted} /> : availableIcon}
        hint={isAvailable ? 'That handle is available.' : 'Letters, digits and underscores.'}
        error={error && getErrorMessage(error)}
        value={profile.handle}
        onChangeText={(handle) => onChange({ handle })}
      />
    </StepLayout>
  );
}
