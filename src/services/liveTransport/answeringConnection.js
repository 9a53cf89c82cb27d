import { reportError } from '../../adapters/crashReporting';
import {
  addSendOnlyTracks,
  applyLocalDescription,
  createPeerConnection,
  getAudioLevel,
} from './peerConnection';

/** Sends `stream` to one direct receiver. It never retries: after a failure the receiver offers again. */
export function openAnsweringConnection({ iceConfig, stream, offerSdp, sendAnswer }) {
  const peer = createPeerConnection(iceConfig);
  let isClosed = false;

  async function answerOffer() {
    await peer.setRemoteDescription({ type: 'offer', sdp: offerSdp });
    if (isClosed) return;
    addSendOnlyTracks(peer, stream);
    const answerSdp = await applyLocalDescription(peer, await peer.createAnswer(), iceConfig);
    if (!isClosed) await sendAnswer(answerSdp);
  }

  answerOffer().catch((error) => {
    if (!isClosed && !error.reason) reportError(error);
  });

  return {
    getAudioLevel: () => getAudioLevel(peer),
    close() {
      isClosed = true;
      peer.close();
    },
  };
}
