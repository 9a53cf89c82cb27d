import { deleteDoc, serverTimestamp, setDoc } from 'firebase/firestore';
import { AppError } from '../utils/AppError';
import { callFunction } from './callFunction';
import { assertOnline, getDocumentRef } from './firestore';

export function getPost(postId) {
  return callFunction('getPost', { postId });
}

export function listShortVideos(cursor) {
  return callFunction('listShortVideos', { cursor });
}

export function listSavedPosts(cursor) {
  return callFunction('listSavedPosts', { cursor });
}

export async function listStories(userId) {
  return (await callFunction('listStories', { userId })).items;
}

/** Resolves with the changed fields as they were stored. */
export function updatePost(postId, changes) {
  return callFunction('updatePost', { postId, ...changes });
}

export function deletePost(postId) {
  return callFunction('deletePost', { postId });
}

export async function setPostSaved(userId, postId, isSaved) {
  assertOnline();
  const savedPostRef = getDocumentRef(`users/${userId}/savedPosts/${postId}`);
  if (isSaved) await setDoc(savedPostRef, { postId, createdAt: serverTimestamp() });
  else await deleteDoc(savedPostRef);
}

/** Unlike `signMediaKey`, it waits for no batch timer: Android stops timers in the background. */
export async function signPostMediaUrl(key) {
  const { links } = await callFunction('signMediaKeys', { keys: [key] });
  if (links.length === 0) throw new AppError('post-not-found', `key ${key} was not signed`);
  return links[0].url;
}
