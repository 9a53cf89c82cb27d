import { randomUUID } from 'expo-crypto';
import { connectToRelay } from '../sessionService';
import { createConnectionSet } from './connectionSet';
import { openOfferingConnection } from './offeringConnection';
import { addSendOnlyTracks } from './peerConnection';

/** Publishes with WHIP and receives with WHEP. A callable forwards each offer to the relay. */
export function createRelayTransport({ sessionId, userId, iceConfig, onPublicationChange }) {
  async function exchangeOffer({ id: publisherId }, offerSdp) {
    return (await connectToRelay({ sessionId, publisherId, offerSdp })).answerSdp;
  }

  const senders = createConnectionSet(({ stream }) => {
    let publicationId;
    const connection = openOfferingConnection({
      iceConfig,
      addMedia(peer) {
        // The relay drops its receivers with the publisher, and a new id makes them reconnect at once.
        publicationId = randomUUID();
        addSendOnlyTracks(peer, stream);
      },
      exchangeOffer: (offerSdp) => exchangeOffer({ id: userId }, offerSdp),
      onChange: (state) => onPublicationChange({ id: publicationId, state }),
    });
    return {
      ...connection,
      close() {
        connection.close();
        onPublicationChange(null);
      },
    };
  });

  return {
    getLocalConnection: () => senders.listConnections()[0],
    exchangeOffer,
    updateConnections({ localStream: stream }) {
      senders.setTargets(stream ? [{ key: stream.id, stream }] : []);
    },
  };
}
