// expo-video and expo-audio ship no mock. A player here loads at once and records its commands.
function mockCreatePlayer(source, emitState) {
  const listeners = new Set();
  const player = {
    source,
    playing: false,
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
  const emitState = (player) => player.emit('statusChange', { status: 'readyToPlay' });
  return {
    VideoView: 'VideoView',
    useVideoPlayer(source) {
      const sourceJson = JSON.stringify(source);
      return useMemo(() => mockCreatePlayer(JSON.parse(sourceJson), emitState), [sourceJson]);
    },
  };
});

jest.mock('expo-audio', () => {
  const { useState } = require('react');
  const getStatus = ({ playing, isLoaded, currentTime }) => ({ playing, isLoaded, currentTime });
  const emitState = (player) => player.emit('playbackStatusUpdate', getStatus(player));
  const createAudioPlayer = jest.fn((source) => mockCreatePlayer(source, emitState));
  const recorder = {
    uri: 'file:///recording.m4a',
    prepareToRecordAsync: jest.fn(async () => {}),
    record: jest.fn(),
    pause: jest.fn(),
    stop: jest.fn(async () => {}),
    getStatus: () => ({ isRecording: false, durationMillis: 0, metering: -160 }),
  };
  const grantPermission = () => jest.fn(async () => ({ granted: true, status: 'granted' }));
  return {
    createAudioPlayer,
    useAudioPlayer: (source) => useState(() => createAudioPlayer(source))[0],
    useAudioPlayerStatus: getStatus,
    useAudioRecorder: () => recorder,
    useAudioRecorderState: recorder.getStatus,
    RecordingPresets: { HIGH_QUALITY: {} },
    getRecordingPermissionsAsync: grantPermission(),
    requestRecordingPermissionsAsync: grantPermission(),
    setAudioModeAsync: jest.fn(async () => {}),
  };
});

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
}));
