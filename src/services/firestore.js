import { onlineManager } from '@tanstack/react-query';
import { collection, doc, onSnapshot, query } from 'firebase/firestore';
import { convertTimestamps } from '../../functions/common/timestamps';
import { getAdapters } from '../adapters/registry';
import { AppError } from '../utils/AppError';

export function getDocumentRef(path) {
  return doc(getAdapters().firebase.firestore, path);
}

export function getCollectionRef(path) {
  return collection(getAdapters().firebase.firestore, path);
}

/** Reports the document as a record, or null. Returns the unsubscribe function. */
export function listenToDocument(path, observer) {
  return listenToSource(getDocumentRef(path), toRecord, observer);
}

/** Reports the query's results as records. Returns the unsubscribe function. */
export function listenToCollection(path, constraints, observer) {
  const source = query(getCollectionRef(path), ...constraints);
  return listenToSource(source, (snapshot) => snapshot.docs.map(toRecord), observer);
}

/** Offline, a Firestore write stays pending in memory and is lost with the process, so it is refused. */
export function assertOnline() {
  if (!onlineManager.isOnline()) throw new AppError('unreachable', 'the device is offline');
}

function listenToSource(source, convertSnapshot, { onData, onError }) {
  let hasServerData = false;
  return onSnapshot(
    source,
    { includeMetadataChanges: true },
    (snapshot) => {
      // The memory cache starts empty, and its answer must not replace persisted data.
      hasServerData ||= !snapshot.metadata.fromCache;
      if (hasServerData) onData(convertSnapshot(snapshot));
    },
    onError,
  );
}

function toRecord(snapshot) {
  if (!snapshot.exists()) return null;
  return { id: snapshot.id, ...convertTimestamps(snapshot.data({ serverTimestamps: 'estimate' })) };
}
