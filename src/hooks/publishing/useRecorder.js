import { useMutation } from '@tanstack/react-query';
import {
  RecordingPresets,
  setAudioModeAsync,
  useAudioRecorder,
  useAudioRecorderState,
} from 'expo-audio';
import { useEffect, useEffectEvent, useRef } from 'react';
import { POST_KINDS } from '../../../functions/common/postKinds';
import { SECOND_MS } from '../../../functions/common/time';
import { assertMicrophoneGranted } from '../../services/captureService';
import { applyPlaybackAudioMode, pauseAudio } from '../../stores/audioPlayerStore';
import { addAssets } from '../../stores/draftFiles';
import { clamp } from '../../utils/clamp';

const RECORDING_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, isMeteringEnabled: true };
const METER_INTERVAL_MS = 100;
const MIN_RECORDING_SEC = 1;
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

  useEffect(() => applyPlaybackAudioMode, []);

  // Returning to the foreground, expo-audio resumes every paused recorder, whoever paused it.
  const isPausedByUser = useRef(false);
  useEffect(() => {
    if (isRecording && isPausedByUser.current) recorder.pause();
  }, [recorder, isRecording]);

  function toggleRecording() {
    if (!startMutation.isSuccess) return startMutation.mutate();
    isPausedByUser.current = recorder.isRecording;
    return recorder.isRecording ? recorder.pause() : recorder.record();
  }

  return {
    hasStarted: startMutation.isSuccess,
    isStarting: startMutation.isPending,
    // A stopped recorder reports no duration, and its file must stay reachable after a failed save.
    canFinish: durationSec >= MIN_RECORDING_SEC || finishMutation.isError,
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
