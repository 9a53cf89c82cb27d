import { canPublish } from '../../../functions/common/liveSessions';
import { createConnectionSet } from './connectionSet';
import { createDirectTransport } from './directTransport';
import { openReceiver } from './receiver';
import { createRelayTransport } from './relayTransport';

const TRANSPORT_FACTORIES = { direct: createDirectTransport, relay: createRelayTransport };
const SPEAKING_AUDIO_LEVEL = 0.02;

/**
 * The only entry to WebRTC. `updateConnections` opens and closes connections until they match its arguments.
 * @param {(publication: ?{ id: string, state: string }) => void} options.onPublicationChange
 * @param {(publisherId: string, media: ?object) => void} options.onRemoteMediaChange
 */
export function openMediaSession({ transportName, onRemoteMediaChange, ...options }) {
  const { userId, type, iceConfig } = options;
  const transport = TRANSPORT_FACTORIES[transportName](options);
  const receivers = createConnectionSet((publisher) =>
    openReceiver({
      publisherId: publisher.id,
      type,
      iceConfig,
      exchangeOffer: (offerSdp) => transport.exchangeOffer(publisher, offerSdp),
      onChange: (media) => onRemoteMediaChange(publisher.id, media),
    }),
  );

  /** @param {object[]} state.members The present members, without those hidden by a block. */
  function updateConnections({ localStream, members, signals }) {
    transport.updateConnections({ localStream, members, signals });
    const publishers = members.filter(
      (member) => member.id !== userId && canPublish(member) && member.publicationId,
    );
    receivers.setTargets(
      publishers.map((member) => ({ ...member, key: `${member.id}:${member.publicationId}` })),
    );
    for (const receiver of receivers.listConnections()) {
      receiver.setMuted(publishers.find(({ id }) => id === receiver.publisherId).isMuted);
    }
  }

  async function listSpeakingUserIds() {
    const localConnection = transport.getLocalConnection();
    const sources = receivers.listConnections();
    if (localConnection) sources.push({ ...localConnection, publisherId: userId });
    const levels = await Promise.all(sources.map((source) => source.getAudioLevel()));
    return sources
      .filter((_source, index) => levels[index] >= SPEAKING_AUDIO_LEVEL)
      .map((source) => source.publisherId);
  }

  return {
    updateConnections,
    listSpeakingUserIds,
    close: () => updateConnections({ localStream: null, members: [], signals: [] }),
  };
}
