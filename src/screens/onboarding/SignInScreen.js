import { useState } from 'react';
import { Button } from '../../components/Button';
import { StepLayout } from '../../components/onboarding/StepLayout';
import { TextField } from '../../components/TextField';
import { useRequestSignInCode } from '../../hooks/onboarding/useSignIn';
import { getErrorMessage } from '../../utils/errorMessages';

const CHANNELS = {
  email: {
    question: 'What’s your email?',
    field: {
      label: 'Email address',
      placeholder: 'you@example.com',
      inputMode: 'email',
      autoComplete: 'email',
    },
  },
  phone: {
    question: 'What’s your number?',
    field: {
      label: 'Phone number',
      placeholder: '+1 415 555 0123',
      inputMode: 'tel',
      autoComplete: 'tel',
    },
  },
};

export function SignInScreen({ navigation, route }) {
  const { channel } = route.params;
  const [destination, setDestination] = useState('');
  const codeRequest = useRequestSignInCode();

  function changeDestination(text) {
    setDestination(text);
    if (codeRequest.isError) codeRequest.reset();
  }

  function sendCode() {
    if (codeRequest.isPending) return;
    const onSuccess = (sent) =>
      navigation.navigate('Code', { channel, destination: sent.destination });
    codeRequest.mutate({ channel, destination }, { onSuccess });
  }

  return (
    <StepLayout
      stepIndex={0}
      stepCount={2}
      question={CHANNELS[channel].question}
      explanation="New or coming back, we’ll send you a six-digit code. No password needed."
      footer={
        <Button
          label={codeRequest.error?.reason === 'unreachable' ? 'Retry' : 'Send code'}
          isDisabled={!destination.trim()}
          isLoading={codeRequest.isPending}
          onPress={sendCode}
        />
      }
    >
      <TextField
        {...CHANNELS[channel].field}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={destination}
        onChangeText={changeDestination}
        onSubmitEditing={sendCode}
        error={codeRequest.error && getErrorMessage(codeRequest.error)}
      />
    </StepLayout>
  );
}
