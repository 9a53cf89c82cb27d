import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_RESEND_COOLDOWN_SECONDS,
} from '../../../functions/common/limits';
import { SECOND_MS } from '../../../functions/common/time';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { CodeInput } from '../../components/onboarding/CodeInput';
import { StepLayout } from '../../components/onboarding/StepLayout';
import { useRequestSignInCode, useSignInWithCode } from '../../hooks/onboarding/useSignIn';
import { showToast } from '../../hooks/overlays';
import { getCurrentTime, useCurrentTime } from '../../hooks/time';
import { getErrorMessage } from '../../utils/errorMessages';

export function CodeScreen({ route }) {
  const { channel, destination } = route.params;
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(getCurrentTime);
  const signIn = useSignInWithCode();
  const resend = useRequestSignInCode();
  const elapsedSeconds = Math.max(0, Math.floor((useCurrentTime(SECOND_MS) - sentAt) / SECOND_MS));
  const cooldownSeconds = SIGN_IN_RESEND_COOLDOWN_SECONDS - elapsedSeconds;
  const error = resend.error ?? signIn.error;

  function changeCode(nextCode) {
    if (signIn.isPending || nextCode === code) return;
    setCode(nextCode);
    signIn.reset();
    resend.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH)
      signIn.mutate({ channel, destination, code: nextCode });
  }

  function restartCodeEntry() {
    setSentAt(getCurrentTime());
    setCode('');
    signIn.reset();
    showToast('We sent you a new code.');
  }

  return (
    <StepLayout
      stepIndex={1}
      stepCount={2}
      question="Enter your code"
      explanation={`We sent it to ${destination}.`}
      footer={
        <Button
          label={signIn.error?.reason === 'unreachable' ? 'Retry' : 'Continue'}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={signIn.isPending || signIn.isSuccess}
          onPress={() => signIn.mutate({ channel, destination, code })}
        />
      }
    >
      <CodeInput code={code} onChange={changeCode} isInvalid={signIn.isError} />
      {error && <Notice icon={CircleAlert} tone="danger" message={getErrorMessage(error)} />}
      {cooldownSeconds > 0 ? (
        <AppText variant="label" color="textMuted" align="center">
          You can ask for a new code in {cooldownSeconds}s
        </AppText>
      ) : (
        <Button
          label="Send a new code"
          variant="text"
          isCompact
          isLoading={resend.isPending}
          onPress={() => resend.mutate({ channel, destination }, { onSuccess: restartCodeEntry })}
        />
      )}
    </StepLayout>
  );
}
