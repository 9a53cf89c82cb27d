import { setDoc } from 'firebase/firestore';
import { assertOnline, getDocumentRef, listenToDocument } from './firestore';

export function listenToPreferences(userId, name, observer) {
  return listenToDocument(`users/${userId}/preferences/${name}`, observer);
}

export async function savePreferences(userId, name, fields) {
  assertOnline();
  await setDoc(getDocumentRef(`users/${userId}/preferences/${name}`), fields, { merge: true });
}
