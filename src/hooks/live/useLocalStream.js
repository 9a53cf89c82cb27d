import { useEffect, useEffectEvent, useState } from 'react';
import { reportError } from '../../adapters/crashReporting';
import { getAdapters } from '../../adapters/registry';
import { showErrorToast } from '../../stores/overlayStore';
import { useConnection } from '../useConnection';

const PERMISSION_NAMES = { video: ['camera', 'microphone'], audio: ['microphone'] };
const VIDEO_CONSTRAINTS = { width: 960, height: 540, frameRate: 24 };
const IDLE_CAPTURE = { stream: null, deniedPermission: null, hasFailed: false };

/** Captures the microphone, and the camera for `video`, while `isEnabled`; then releases them. */
export function useLocalStream({ type, isEnabled = true, initialFacingMode = 'user' }) {
  const [capture, setCapture] = useState(IDLE_CAPTURE);
  const [facingMode, setFacingMode] = useState(initialFacingMode);
  const [attemptCount, setAttemptCount] = useState(0);
  const { isForeground } = useConnection();
  const { stream, deniedPermission } = capture;
  const retryCapture = () => setAttemptCount((count) => count + 1);

  const startOwnCapture = useEffectEvent(() => startCapture(type, facingMode, setCapture));
  useEffect(() => (isEnabled ? startOwnCapture() : undefined), [type, isEnabled, attemptCount]);

  // Only checks on return from Settings: on Android a request itself leaves the foreground.
  useEffect(() => {
    if (!deniedPermission || !isForeground) return;
    getAdapters()
      .liveMedia.hasPermission(deniedPermission)
      .then((isGranted) => isGranted && retryCapture(), reportError);
  }, [deniedPermission, isForeground]);

  // Both systems interrupt the camera in the background, and enabling the track restarts it.
  useEffect(() => enableTracks(stream?.getVideoTracks(), isForeground), [stream, isForeground]);

  function flipCamera() {
    const nextFacingMode = facingMode === 'user' ? 'environment' : 'user';
    stream
      .getVideoTracks()[0]
      .applyConstraints({ ...VIDEO_CONSTRAINTS, facingMode: nextFacingMode })
      .then(() => setFacingMode(nextFacingMode), showErrorToast);
  }

  const isCameraPaused = type === 'video' && !isForeground;
  return { ...capture, type, facingMode, isCameraPaused, flipCamera, retryCapture };
}

export function enableTracks(tracks, isEnabled) {
  for (const track of tracks ?? []) track.enabled = isEnabled;
}

/** Returns the stop function, which also releases a stream that arrives after it was called. */
function startCapture(type, facingMode, onChange) {
  const { liveMedia } = getAdapters();
  let isStopped = false;
  let stream = null;

  async function captureStream() {
    for (const name of PERMISSION_NAMES[type]) {
      if (!(await liveMedia.requestPermission(name))) return { deniedPermission: name };
    }
    const video = type === 'video' && { ...VIDEO_CONSTRAINTS, facingMode };
    stream = await liveMedia.captureStream({ audio: true, video });
    if (isStopped) liveMedia.releaseStream(stream);
    return { stream };
  }

  captureStream()
    .catch((error) => {
      reportError(error);
      return { hasFailed: true };
    })
    .then((result) => isStopped || onChange({ ...IDLE_CAPTURE, ...result }));

  return () => {
    isStopped = true;
    if (stream) liveMedia.releaseStream(stream);
    onChange(IDLE_CAPTURE);
  };
}
