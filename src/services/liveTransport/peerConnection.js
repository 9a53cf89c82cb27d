import { getAdapters } from '../../adapters/registry';

// Gathering can stall for many seconds on an unusable interface, and the first candidates suffice.
const GATHERING_GRACE_MS = 250;
// A TURN candidate takes several round trips, so it arrives well after the host candidates.
const TURN_CANDIDATE_TIMEOUT_MS = 3000;

export function createPeerConnection(iceConfig) {
  return getAdapters().liveMedia.createPeerConnection({ ...iceConfig, bundlePolicy: 'max-bundle' });
}

/** Applies an offer or answer and returns its SDP with the ICE candidates, so that one message suffices. */
export async function applyLocalDescription(peer, description, { iceServers }) {
  const candidatesGathered = new Promise((resolve) => {
    peer.addEventListener('icecandidate', ({ candidate }) => {
      if (candidate) setTimeout(resolve, getGatheringDelayMs(candidate, iceServers));
      else resolve();
    });
  });
  await peer.setLocalDescription(description);
  await candidatesGathered;
  return peer.localDescription.sdp;
}

function getGatheringDelayMs({ candidate }, iceServers) {
  const isSufficient = iceServers.length === 0 || candidate.includes(' typ relay');
  return isSufficient ? GATHERING_GRACE_MS : TURN_CANDIDATE_TIMEOUT_MS;
}

/** Native WebRTC plays any audio that it receives, so a publishing connection must accept none. */
export function addSendOnlyTracks(peer, stream) {
  for (const track of stream.getTracks()) peer.addTrack(track, stream);
  for (const transceiver of peer.getTransceivers()) transceiver.direction = 'sendonly';
}

/** Returns the level, from 0 to 1, of the audio that `peer` sends or receives. */
export async function getAudioLevel(peer) {
  const reports = [...(await peer.getStats()).values()];
  return Math.max(0, ...reports.map((report) => report.audioLevel ?? 0));
}
