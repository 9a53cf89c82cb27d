import { requestRecordingPermissionsAsync } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import {
  getMaxFileBytes,
  hasAllowedOrientation,
  POST_KINDS,
} from '../../functions/common/postKinds';
import { getAdapters } from '../adapters/registry';
import { AppError } from '../utils/AppError';

const PICKER_MEDIA_TYPES = { image: 'images', video: 'videos' };

// Each source resolves with assets of `{ uri, type, width?, height? }`, and with none when cancelled.

export async function pickFromLibrary(mediaTypes, maxCount) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: mediaTypes.map((mediaType) => PICKER_MEDIA_TYPES[mediaType]),
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
    // The server converts every format, so the phone hands over the original without encoding it again.
    quality: 1,
    preferredAssetRepresentationMode: 'current',
  });
  return assets ?? [];
}

export async function captureWithCamera(kind, mediaType) {
  if (!(await requestCameraPermissionsAsync()).granted) {
    throw new AppError('capture-camera-denied', 'camera permission is not granted');
  }
  if (mediaType === 'video') await assertMicrophoneGranted();
  const { assets } = await launchCameraAsync({
    mediaTypes: [PICKER_MEDIA_TYPES[mediaType]],
    videoMaxDuration: POST_KINDS[kind].maxDurationSec ?? 0,
    quality: 1,
  });
  return assets ?? [];
}

export async function pickAudioFile() {
  const { assets } = await getDocumentAsync({ type: 'audio/*', base64: false });
  return (assets ?? []).map(({ uri }) => ({ uri, type: 'audio' }));
}

/** Android can end the app while the camera or picker is open, and keeps the result for the next launch. */
export async function getInterruptedPick() {
  return (await getPendingResultAsync())?.assets ?? [];
}

export async function assertMicrophoneGranted() {
  if (!(await requestRecordingPermissionsAsync()).granted) {
    throw new AppError('capture-microphone-denied', 'microphone permission is not granted');
  }
}

/** Turns an asset into a file of a draft, or refuses what the server is sure to refuse. */
export async function stageAsset(kind, { uri, type: mediaType, width = 0, height = 0 }) {
  if (!mediaType) throw new AppError('file-unreadable', 'the picker reported no media type');
  if (width > 0 && !hasAllowedOrientation(kind, { width, height })) {
    throw new AppError(
      'not-vertical',
      `${kind} must be taller than wide, received ${width}x${height}`,
    );
  }

  const { localFiles } = getAdapters();
  const { id, sizeBytes } = await localFiles.stage(uri);
  const maxBytes = getMaxFileBytes(kind, mediaType);
  if (sizeBytes > maxBytes) {
    await localFiles.remove(id);
    throw new AppError(
      'file-too-large',
      `sizeBytes must be at most ${maxBytes}, received ${sizeBytes}`,
    );
  }
  return { id, mediaType, sizeBytes, width, height };
}
