import { randomUUID } from 'expo-crypto';
import { sendSignal } from '../roomService';
import { openAnsweringConnection } from './answeringConnection';
import { createConnectionSet } from './connectionSet';
import { openLoopbackConnection } from './loopbackConnection';

/** Connects members to each other. Offers and answers travel as Firestore documents. */
export function createDirectTransport({ sessionId, userId, type, iceConfig, onPublicationChange }) {
  const pendingOffersByPublisherId = new Map();
  let publication = null;

  const senders = createConnectionSet(({ offer }) =>
    openAnsweringConnection({
      iceConfig,
      stream: publication.stream,
      offerSdp: offer.sdp,
      sendAnswer: (sdp) =>
        sendSignal(sessionId, {
          type: 'answer',
          senderId: userId,
          recipientId: offer.senderId,
          connectionId: offer.connectionId,
          publicationId: offer.publicationId,
          sdp,
        }),
    }),
  );

  const loopbacks = createConnectionSet(({ stream }) => openLoopbackConnection(stream));

  function setLocalStream(stream) {
    if (stream === (publication?.stream ?? null)) return;
    publication = stream && { stream, id: randomUUID() };
    if (type === 'audio') loopbacks.setTargets(stream ? [{ key: stream.id, stream }] : []);
    onPublicationChange(publication && { id: publication.id, state: 'connected' });
  }

  /** A member who is no longer present loses their connection here, on the sending side. */
  function answerOffers(signals, members) {
    const offers = signals.filter(
      (signal) =>
        signal.type === 'offer' &&
        signal.publicationId === publication?.id &&
        members.some(({ id }) => id === signal.senderId),
    );
    senders.setTargets(
      offers.map((offer) => ({ key: `${offer.senderId}:${offer.connectionId}`, offer })),
    );
  }

  function resolveAnswers(signals) {
    for (const answer of signals.filter((signal) => signal.type === 'answer')) {
      const pendingOffer = pendingOffersByPublisherId.get(answer.senderId);
      if (pendingOffer?.connectionId === answer.connectionId) pendingOffer.resolve(answer.sdp);
    }
  }

  return {
    getLocalConnection: () => loopbacks.listConnections()[0],
    exchangeOffer({ id: recipientId, publicationId }, sdp) {
      const connectionId = randomUUID();
      const offer = {
        type: 'offer',
        senderId: userId,
        recipientId,
        connectionId,
        publicationId,
        sdp,
      };
      return new Promise((resolve, reject) => {
        pendingOffersByPublisherId.set(recipientId, { connectionId, resolve });
        sendSignal(sessionId, offer).catch(reject);
      });
    },
    updateConnections({ localStream, members, signals }) {
      setLocalStream(localStream);
      answerOffers(signals, members);
      resolveAnswers(signals);
    },
  };
}
