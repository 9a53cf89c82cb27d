import { useKeepAwake } from 'expo-keep-awake';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { PermissionNotice } from '../../components/PermissionNotice';
import { LevelMeter } from '../../components/publishing/LevelMeter';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useRecorder } from '../../hooks/publishing/useRecorder';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatDuration } from '../../utils/format';

export function RecordAudioScreen({ navigation, route }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const recorder = useRecorder(route.params.draftId);
  const allowLeaving = useDiscardConfirmation(recorder.hasStarted);

  const leaveWithRecording = useEffectEvent(() => {
    allowLeaving();
    navigation.goBack();
  });
  useEffect(() => {
    if (recorder.isSaved) leaveWithRecording();
  }, [recorder.isSaved]);

  if (recorder.startError?.reason === 'capture-microphone-denied') {
    return (
      <ScreenLayout
        title="Record"
        isScrollable
        footer={
          <Button
            label="Choose a file instead"
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        }
      >
        <PermissionNotice
          icon={MicOff}
          title="Microphone access is off"
          message={getErrorMessage(recorder.startError)}
        />
      </ScreenLayout>
    );
  }

  const idleLabel = recorder.hasStarted ? 'Resume recording' : 'Start recording';
  const idleHint = recorder.hasStarted ? 'Paused' : 'Tap to start. You can trim it afterwards.';
  const doneButton = (
    <Button
      label="Done"
      isDisabled={!recorder.canFinish}
      isLoading={recorder.isSaving}
      onPress={recorder.finishRecording}
    />
  );
  return (
    <ScreenLayout title="Record" isScrollable footer={doneButton}>
      <View style={styles.content}>
        <AppText variant="hero" role="timer">
          {formatDuration(recorder.durationSec)}
        </AppText>
        <LevelMeter level={recorder.level} timeSec={recorder.durationSec} />
        <IconButton
          icon={recorder.isRecording ? Pause : Mic}
          label={recorder.isRecording ? 'Pause recording' : idleLabel}
          variant="primary"
          color="white"
          isDisabled={recorder.isStarting || recorder.isSaving}
          onPress={recorder.toggleRecording}
          style={styles.record}
        />
        <AppText color={recorder.startError ? 'danger' : 'textMuted'} align="center">
          {recorder.startError && 'The microphone didn’t start. Is another app using it?'}
          {!recorder.startError && (recorder.isRecording ? 'Recording' : idleHint)}
        </AppText>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  record: { width: 80, height: 80 },
});
