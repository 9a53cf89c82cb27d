import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { MAX_SESSION_TITLE_LENGTH } from '../../../functions/common/liveSessions';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useGoLive, useLiveCapabilities } from '../../hooks/live/useGoLive';
import { useIsOnline } from '../../hooks/useConnection';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { SessionDetailsFields } from './SessionDetailsFields';

const START_LABELS = { video: 'Go live', audio: 'Start room' };

/** `children` fill the space above the fields, unless the keyboard or the schedule picker needs it. */
export function GoLiveForm({ type, scheduledSession, capture, children }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const titleRef = useRef(null);
  const { data: capabilities } = useLiveCapabilities();
  const goLive = useGoLive(scheduledSession?.id);
  const [details, setDetails] = useState({ title: '', access: 'free', scheduledAt: null });
  const [titleError, setTitleError] = useState();
  const allowLeaving = useDiscardConfirmation(details.title.trim() !== '');

  function openSession(sessionId) {
    allowLeaving();
    navigation.replace('Session', { sessionId, facingMode: capture.facingMode });
  }

  function submitDetails() {
    const error = scheduledSession ? undefined : validateTitle(details.title.trim());
    setTitleError(error);
    if (error) titleRef.current.focus();
    else goLive.mutate({ ...details, type }, { onSuccess: openSession });
  }

  const isUnavailable = capabilities?.isAvailable === false;
  const isReady = details.scheduledAt !== null || capture.stream !== null;
  const error = isUnavailable ? { reason: 'live-unavailable' } : goLive.error;
  const liveSessionId = error?.reason === 'already-live' && error.details.sessionId;

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.stage}>{!details.scheduledAt && !isKeyboardVisible && children}</View>
        <Card>
          {scheduledSession ? (
            <Section title="Starting now">
              <AppText variant="button">{scheduledSession.title}</AppText>
            </Section>
          ) : (
            <SessionDetailsFields
              details={details}
              titleRef={titleRef}
              titleError={titleError}
              capacity={capabilities?.capacity?.[type]}
              onChange={(fields) => {
                setTitleError(undefined);
                setDetails({ ...details, ...fields });
              }}
            />
          )}
        </Card>
      </ScrollView>
      <View style={styles.footer}>
        {error && <Notice tone="danger" message={getErrorMessage(error)} />}
        {liveSessionId ? (
          <Button label="Return to that room" onPress={() => openSession(liveSessionId)} />
        ) : (
          <Button
            label={details.scheduledAt ? 'Schedule' : START_LABELS[type]}
            isDisabled={!isOnline || isUnavailable || !isReady}
            isLoading={goLive.isPending}
            onPress={submitDetails}
          />
        )}
      </View>
    </>
  );
}

function validateTitle(title) {
  if (title === '') return 'Add a title so people know what it’s about.';
  if (title.length > MAX_SESSION_TITLE_LENGTH) {
    return `Use at most ${MAX_SESSION_TITLE_LENGTH} characters.`;
  }
  return undefined;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  stage: { flexGrow: 1, justifyContent: 'center' },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
