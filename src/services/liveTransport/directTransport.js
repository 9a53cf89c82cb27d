import { randomUUID } from 'expo-crypto';
import { sendSignal } from '../roomService';
import { openAnsweringConnection } from './answeringConnection';
import { createConnectionSet } from './connectionSet';

/** Connects members to each other. Offers and answers travel as Firestore documents. */
export function createDirectTransport({ sessionId, userId, iceConfig, onPublicationChange }) {
  const pendingOffersByPublisherId = new Map();
  let publication = null;

  function sendOwnSignal(type, recipientId, { connectionId, publicationId }, sdp) {
    const signal = { type, senderId: userId, recipientId, connectionId, publicationId, sdp };
    return sendSignal(sessionId, signal);
  }

  const senders = createConnectionSet(({ offer }) =>
    openAnsweringConnection({
      iceConfig,
      stream: publication.stream,
      offerSdp: offer.sdp,
      sendAnswer: (sdp) => sendOwnSignal('answer', offer.senderId, offer, sdp),
    }),
  );

  function setLocalStream(stream) {
    if (stream === (publication?.stream ?? null)) return;
    publication = stream && { stream, id: randomUUID() };
    onPublicationChange(publication && { id: publication.id, state: 'connected' });
  }

  /** A member who is no longer present loses their connection here, on the sending side. */
  function answerOffers(signals, members) {
    const offers = signals.filter(
      ({ type, publicationId, senderId }) =>
        type === 'offer' &&
        publicationId === publication?.id &&
        members.some((member) => member.id === senderId),
    );
    senders.setTargets(
      offers.map((offer) => ({ key: `${offer.senderId}:${offer.connectionId}`, offer })),
    );
  }

  function resolveAnswers(signals) {
    for (const { type, senderId, connectionId, sdp } of signals) {
      const pendingOffer = pendingOffersByPublisherId.get(senderId);
      if (type === 'answer' && pendingOffer?.connectionId === connectionId) {
        pendingOffer.resolve(sdp);
      }
    }
  }

  return {
    listSenders: senders.listConnections,
    exchangeOffer({ id: publisherId, publicationId }, offerSdp) {
      const connectionId = randomUUID();
      return new Promise((resolve, reject) => {
        pendingOffersByPublisherId.set(publisherId, { connectionId, resolve });
        sendOwnSignal('offer', publisherId, { connectionId, publicationId }, offerSdp).catch(
          reject,
        );
      });
    },
    update({ localStream, members, signals }) {
      setLocalStream(localStream);
      answerOffers(signals, members);
      resolveAnswers(signals);
    },
  };
}
