// expo-video and expo-audio ship no mock. A player here is loaded from the start, and records its commands.
function mockCreatePlayer(source, emitState) {
  const listeners = new Set();
  const player = {
    source,
    playing: false,
    status: source ? 'readyToPlay' : 'idle',
    isLoaded: true,
    currentTime: 0,
    addListener(eventName, listener) {
      const entry = { eventName, listener };
      listeners.add(entry);
      if (source) queueMicrotask(() => emitState(player));
      return { remove: () => listeners.delete(entry) };
    },
    emit(eventName, payload) {
      for (const entry of listeners) if (entry.eventName === eventName) entry.listener(payload);
    },
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    async seekTo(positionSec) {
      player.currentTime = positionSec;
    },
    replace: jest.fn(),
    setPlaybackRate: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };

  function setPlaying(isPlaying) {
    if (player.playing === isPlaying) return;
    player.playing = isPlaying;
    queueMicrotask(() => emitState(player));
  }
  return player;
}

jest.mock('expo-video', () => {
  const { useMemo } = require('react');
  const emitState = (player) => player.emit('playingChange', { isPlaying: player.playing });
  return {
    VideoView: 'VideoView',
    useVideoPlayer(source) {
      const sourceJson = JSON.stringify(source);
      return useMemo(() => mockCreatePlayer(JSON.parse(sourceJson), emitState), [sourceJson]);
    },
  };
});

jest.mock('expo-audio', () => {
  const { useSyncExternalStore } = require('react');
  const getStatus = ({ playing, isLoaded, currentTime }) => ({ playing, isLoaded, currentTime });
  const emitState = (player) => player.emit('playbackStatusUpdate', getStatus(player));
  const createAudioPlayer = jest.fn((source) => mockCreatePlayer(source, emitState));

  const recorderListeners = new Set();
  function setRecording(isRecording) {
    recorder.isRecording = isRecording;
    for (const listener of recorderListeners) listener();
  }
  function subscribeToRecorder(listener) {
    recorderListeners.add(listener);
    return () => recorderListeners.delete(listener);
  }
  const recorder = {
    uri: 'file:///recording.m4a',
    isRecording: false,
    prepareToRecordAsync: async () => {},
    record: () => setRecording(true),
    pause: () => setRecording(false),
    stop: async () => setRecording(false),
  };

  return {
    mockRecorder: recorder,
    createAudioPlayer,
    useAudioRecorder: () => recorder,
    useAudioRecorderState: () => ({
      isRecording: useSyncExternalStore(subscribeToRecorder, () => recorder.isRecording),
      durationMillis: 0,
    }),
    RecordingPresets: { HIGH_QUALITY: {} },
    requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
    setAudioModeAsync: jest.fn(async () => {}),
  };
});

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
}));
