import { useEffect, useRef } from 'react';
import { View } from 'react-native';

const CONSTRAINTS_BY_PERMISSION = { camera: { video: true }, microphone: { audio: true } };

/** Implements `LiveMedia` with the browser's WebRTC classes. */
export const liveMedia = {
  createPeerConnection: (config) => new RTCPeerConnection(config),
  async requestPermission(name) {
    if (await hasPermission(name)) return true;
    try {
      releaseStream(await navigator.mediaDevices.getUserMedia(CONSTRAINTS_BY_PERMISSION[name]));
      return true;
    } catch (error) {
      if (error.name === 'NotAllowedError') return false;
      throw error;
    }
  },
  hasPermission,
  captureStream: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  releaseStream,
  playRemoteAudio(stream) {
    const audio = Object.assign(new Audio(), { autoplay: true });
    audio.srcObject = new MediaStream(stream.getAudioTracks());
    return () => {
      audio.srcObject = null;
    };
  },
  async startAudioSession() {},
  async stopAudioSession() {},
  VideoView,
};

async function hasPermission(name) {
  return (await navigator.permissions.query({ name })).state === 'granted';
}

function releaseStream(stream) {
  for (const track of stream.getTracks()) track.stop();
}

function VideoView({ stream, isMirrored, style }) {
  const videoRef = useRef(null);
  useEffect(() => {
    videoRef.current.srcObject = stream;
  }, [stream]);

  const transform = isMirrored ? 'scaleX(-1)' : 'none';
  return (
    <View style={style}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        style={{ width: '100%', height: '100%', objectFit: 'cover', transform }}
      />
    </View>
  );
}
