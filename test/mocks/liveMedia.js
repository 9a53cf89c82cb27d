jest.mock('react-native-webrtc', () => ({
  RTCPeerConnection: jest.fn(() => ({
    addEventListener() {},
    addTransceiver() {},
    // The offer stays pending, so no connection is ever made.
    createOffer: () => new Promise(() => {}),
    getStats: async () => new Map(),
    close() {},
  })),
  RTCView: 'RTCView',
  permissions: {
    RESULT: { GRANTED: 'granted' },
    request: jest.fn(async () => true),
    query: jest.fn(async () => 'granted'),
  },
  mediaDevices: {
    getUserMedia: jest.fn(async ({ video }) => {
      const audioTracks = [{ kind: 'audio', enabled: true }];
      const videoTracks = video
        ? [{ kind: 'video', applyConstraints: jest.fn(async () => {}) }]
        : [];
      return {
        id: 'local-stream',
        getAudioTracks: () => audioTracks,
        getVideoTracks: () => videoTracks,
        toURL: () => 'local-stream',
        release: jest.fn(),
      };
    }),
  },
}));

jest.mock('react-native-incall-manager', () => ({ start: jest.fn(), stop: jest.fn() }));

globalThis.expo.modules.LiveRoomService = {
  start: jest.fn(async () => {}),
  stop: jest.fn(async () => {}),
};
