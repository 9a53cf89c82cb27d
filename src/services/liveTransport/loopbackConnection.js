import { openAnsweringConnection } from './answeringConnection';
import { openOfferingConnection } from './offeringConnection';

const iceConfig = { iceServers: [] };

/**
 * Sends `stream` to a silent receiver on this device. Native WebRTC records, and reports an audio
 * level, only while a connection is sending, and a direct publisher may have no receiver.
 */
export function openLoopbackConnection(stream) {
  let sender = null;
  const receiver = openOfferingConnection({
    iceConfig,
    addMedia(peer) {
      peer.addTransceiver('audio', { direction: 'recvonly' });
      // react-native-webrtc ignores `enabled` on a remote track until this event.
      peer.addEventListener('track', ({ track }) => {
        track.enabled = false;
      });
    },
    exchangeOffer: (offerSdp) =>
      new Promise((sendAnswer) => {
        sender?.close();
        sender = openAnsweringConnection({ iceConfig, stream, offerSdp, sendAnswer });
      }),
    onChange() {},
  });

  return {
    getAudioLevel: async () => (sender ? sender.getAudioLevel() : 0),
    close() {
      receiver.close();
      sender?.close();
    },
  };
}
