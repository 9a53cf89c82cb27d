import { getAdapters } from '../../adapters/registry';
import { openOfferingConnection } from './offeringConnection';

const TRACK_KINDS = { video: ['audio', 'video'], audio: ['audio'] };

/**
 * Receives and plays one publisher's media.
 * @param {(media: ?{ state: string, stream: ?MediaStream }) => void} options.onChange Null on closing.
 */
export function openReceiver({ publisherId, type, iceConfig, exchangeOffer, onChange }) {
  let stream = null;
  let isMuted = false;
  let stopAudio;

  function applyMute() {
    for (const track of stream?.getAudioTracks() ?? []) track.enabled = !isMuted;
  }

  function setStream(nextStream) {
    if (nextStream === stream) return;
    stopAudio?.();
    stream = nextStream;
    stopAudio = stream && getAdapters().liveMedia.playRemoteAudio(stream);
    applyMute();
  }

  const connection = openOfferingConnection({
    iceConfig,
    exchangeOffer,
    addMedia(peer) {
      for (const kind of TRACK_KINDS[type]) peer.addTransceiver(kind, { direction: 'recvonly' });
    },
    onChange(state, remoteStream = null) {
      setStream(remoteStream);
      onChange({ state, stream });
    },
  });

  return {
    publisherId,
    getAudioLevel: connection.getAudioLevel,
    /** Silences a publisher who is shown as muted, whatever their app sends. */
    setMuted(value) {
      isMuted = value;
      applyMute();
    },
    close() {
      connection.close();
      setStream(null);
      onChange(null);
    },
  };
}
