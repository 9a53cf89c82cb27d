import { mediaDevices, permissions, RTCPeerConnection, RTCView } from 'react-native-webrtc';
import { startAudioSession, stopAudioSession } from './liveAudioSession';

/**
 * @typedef {object} LiveMedia
 * @property {(config: RTCConfiguration) => RTCPeerConnection} createPeerConnection
 * @property {(name: 'camera' | 'microphone') => Promise<boolean>} requestPermission
 * @property {(name: 'camera' | 'microphone') => Promise<boolean>} hasPermission Never prompts.
 * @property {(constraints: MediaStreamConstraints) => Promise<MediaStream>} captureStream
 * @property {(stream: MediaStream) => void} releaseStream Frees the camera and microphone.
 * @property {(stream: MediaStream) => Function} playRemoteAudio Returns the stop function.
 * @property {(options: { title: string, usesMicrophone: boolean }) => Promise<void>} startAudioSession
 *   Routes sound to the loudspeaker and keeps it running in the background. Foreground only.
 * @property {() => Promise<void>} stopAudioSession
 * @property {React.ComponentType<{ stream: MediaStream, isMirrored?: boolean, style: object }>} VideoView
 */

/** @type {LiveMedia} */
export const liveMedia = {
  // react-native-webrtc modifies the configuration that it is given.
  createPeerConnection: (config) =>
    new RTCPeerConnection({
      ...config,
      iceServers: config.iceServers.map((server) => ({ ...server })),
    }),
  requestPermission: (name) => permissions.request({ name }),
  hasPermission: async (name) => (await permissions.query({ name })) === permissions.RESULT.GRANTED,
  captureStream: (constraints) => mediaDevices.getUserMedia(constraints),
  releaseStream: (stream) => stream.release(),
  // Native WebRTC plays every remote audio track by itself.
  playRemoteAudio: () => () => {},
  startAudioSession,
  stopAudioSession,
  VideoView,
};

function VideoView({ stream, isMirrored, style }) {
  return <RTCView streamURL={stream.toURL()} mirror={isMirrored} objectFit="cover" style={style} />;
}
