import { Image } from 'expo-image';
import { Platform } from 'react-native';

const MAX_DISK_CACHE_BYTES = 250 * 1024 * 1024;

/** Resolves with the file URI of an image in the disk cache, or null. */
export async function getCachedImageUri(mediaKey) {
  const path = await Image.getCachePathAsync(mediaKey);
  return path ? `file://${path}` : null;
}

/** Android's cache has this limit already; that of iOS is unlimited by default. */
export function limitImageCache() {
  if (Platform.OS === 'ios') Image.configureCache({ maxDiskSize: MAX_DISK_CACHE_BYTES });
}

export function clearImageCache() {
  return Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
