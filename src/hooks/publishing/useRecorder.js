import { useMutation } from '@tanstack/react-query';
import {
  RecordingPresets,
  setAudioModeAsync,
  useAudioRecorder,
  useAudioRecorderState,
} from 'expo-audio';
import { useEffect, useEffectEvent } from 'react';
import { POST_KINDS } from '../../../functions/common/postKinds';
import { SECOND_MS } from '../../../functions/common/time';
import { reportError } from '../../adapters/crashReporting';
import { assertMicrophoneGranted } from '../../services/captureService';
import { pauseAudio } from '../../stores/audioPlayerStore';
import { addAssets } from '../../stores/draftFiles';
import { clamp } from '../../utils/publishing/clamp';

const RECORDING_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, isMeteringEnabled: true };
const METER_INTERVAL_MS = 100;
const SILENCE_DB = -60;

/** Records into a draft. `level` runs from 0 to 1. At the limit of an audio post it finishes by itself. */
export function useRecorder(draftId) {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const {
    isRecording,
    durationMillis,
    metering = SILENCE_DB,
  } = useAudioRecorderState(recorder, METER_INTERVAL_MS);
  const durationSec = durationMillis / SECOND_MS;

  const startMutation = useMutation({
    async mutationFn() {
      await assertMicrophoneGranted();
      pauseAudio();
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
    },
    meta: { showsErrorInline: true },
  });
  const finishMutation = useMutation({
    async mutationFn() {
      await recorder.stop();
      await addAssets(draftId, [{ uri: recorder.uri, type: 'audio' }]);
    },
  });

  const isAtLimit = durationSec >= POST_KINDS.audio.maxDurationSec;
  const finishAtLimit = useEffectEvent(() => finishMutation.mutate());
  useEffect(() => {
    if (isAtLimit) finishAtLimit();
  }, [isAtLimit]);

  // While recording is allowed, iOS plays through the earpiece.
  useEffect(
    () => () =>
      void setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }).catch(
        reportError,
      ),
    [],
  );

  function toggleRecording() {
    if (!startMutation.isSuccess) startMutation.mutate();
    else if (isRecording) recorder.pause();
    else recorder.record();
  }

  return {
    hasStarted: startMutation.isSuccess,
    isStarting: startMutation.isPending,
    isSaving: finishMutation.isPending,
    isSaved: finishMutation.isSuccess,
    startError: startMutation.error,
    isRecording,
    durationSec,
    level: isRecording ? clamp(1 - metering / SILENCE_DB, 0, 1) : 0,
    toggleRecording,
    finishRecording: () => finishMutation.mutate(),
  };
}
