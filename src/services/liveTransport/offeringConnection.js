import { reportError } from '../../adapters/crashReporting';
import { getRetryDelayMs } from '../../utils/backoff';
import { applyLocalDescription, createPeerConnection, getAudioLevel } from './peerConnection';

export const CONNECT_TIMEOUT_MS = 15_000;
const DISCONNECTED_TIMEOUT_MS = 3000;
const MAX_RETRY_DELAY_MS = 8000;

/**
 * Sends one offer, applies one answer, and starts again whenever the connection fails. It serves every
 * receiver, direct or WHEP, and the WHIP publisher.
 * @param {(peer: RTCPeerConnection) => void} options.addMedia Adds the transceivers to offer.
 * @param {(offerSdp: string) => Promise<string>} options.exchangeOffer Resolves with the answer.
 * @param {(state: 'connected' | 'reconnecting', remoteStream?: MediaStream) => void} options.onChange
 */
export function openOfferingConnection({ iceConfig, addMedia, exchangeOffer, onChange }) {
  let currentPeer = null;
  let restartTimer;
  let failureCount = 0;
  let hasConnected = false;

  function restartAfter(delayMs) {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(() => {
      if (hasConnected) onChange('reconnecting');
      openPeer();
    }, delayMs);
  }

  function handleFailure() {
    restartAfter(Math.min(getRetryDelayMs(failureCount), MAX_RETRY_DELAY_MS));
    failureCount += 1;
  }

  function handleConnectionState(state, remoteStream) {
    if (state === 'connected') {
      clearTimeout(restartTimer);
      failureCount = 0;
      hasConnected = true;
      onChange('connected', remoteStream);
    } else if (state === 'disconnected') {
      onChange('reconnecting');
      restartAfter(DISCONNECTED_TIMEOUT_MS);
    } else if (state === 'failed' || state === 'closed') {
      handleFailure();
    }
  }

  async function openPeer() {
    closePeer();
    const peer = createPeerConnection(iceConfig);
    const isCurrent = () => peer === currentPeer;
    let remoteStream;
    currentPeer = peer;
    peer.addEventListener('track', ({ streams }) => {
      remoteStream = streams[0];
    });
    peer.addEventListener('connectionstatechange', () => {
      if (isCurrent()) handleConnectionState(peer.connectionState, remoteStream);
    });
    restartAfter(CONNECT_TIMEOUT_MS);

    try {
      addMedia(peer);
      const offerSdp = await applyLocalDescription(peer, await peer.createOffer(), iceConfig);
      if (!isCurrent()) return;
      const answerSdp = await exchangeOffer(offerSdp);
      if (isCurrent()) await peer.setRemoteDescription({ type: 'answer', sdp: answerSdp });
    } catch (error) {
      // Closing a peer rejects its pending operations.
      if (!isCurrent()) return;
      if (!error.reason) reportError(error);
      handleFailure();
    }
  }

  function closePeer() {
    clearTimeout(restartTimer);
    const peer = currentPeer;
    currentPeer = null;
    peer?.close();
  }

  openPeer();
  return { close: closePeer, getAudioLevel: () => getAudioLevel(currentPeer) };
}
