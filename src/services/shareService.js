import { Share } from 'react-native';
import { getAdapters } from '../adapters/registry';
import { AppError } from '../utils/AppError';
import { signPostMediaUrl } from './postService';

const MIME_TYPES = { image: 'image/jpeg', video: 'video/mp4', audio: 'audio/mp4' };

export function sharePostLink({ id, author }) {
  return Share.share({ message: `${author.displayName} on Fondly: fondly://post/${id}` });
}

export async function sharePostFile({ author }, { type, full }) {
  const url = await signPostMediaUrl(full.key);
  const fileName = `fondly-${author.handle}.${full.key.split('.').at(-1)}`;
  try {
    await getAdapters().fileSharing.shareUrl({ url, fileName, mimeType: MIME_TYPES[type] });
  } catch (error) {
    // The native message can hold the signed URL, so only the code is kept.
    throw new AppError('share-failed', `sharing key ${full.key} failed with code ${error.code}`);
  }
}
