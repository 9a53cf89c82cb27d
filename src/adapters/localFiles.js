import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { createVideoPlayer } from 'expo-video';
import { AppError } from '../utils/AppError';

const FRAME_SIZE = { maxWidth: 320, maxHeight: 320 };

/**
 * Keeps the files of drafts where the system does not purge them. Drafts hold ids, not URIs,
 * because iOS moves the app's container on an update.
 *
 * @typedef {object} LocalFiles
 * @property {(uri: string) => Promise<{ id: string, sizeBytes: number }>} stage Takes over a picked file.
 * @property {(fileId: string) => Promise<string>} getUri
 * @property {(fileId: string, timesSec: number[]) => Promise<object[]>} getFrames Image sources.
 * @property {() => Promise<string[]>} listIds
 * @property {(fileId: string) => Promise<void>} remove
 * @property {(request: { fileId, part, url, signal, onProgress }) => Promise<number>} sendPart
 *   PUTs the byte range `part` of a file, and resolves with the HTTP status.
 */

/** @type {LocalFiles} */
export const localFiles = {
  async stage(uri) {
    const file = new File(uri);
    const id = `${randomUUID()}${file.extension}`;
    await file.move(getStagedFile(id));
    return { id, sizeBytes: getStagedFile(id).size };
  },

  async getUri(fileId) {
    return getStagedFile(fileId).uri;
  },

  async getFrames(fileId, timesSec) {
    const player = createVideoPlayer(getStagedFile(fileId).uri);
    try {
      await waitUntilLoaded(player);
      return await player.generateThumbnailsAsync(timesSec, FRAME_SIZE);
    } finally {
      player.release();
    }
  },

  async listIds() {
    return getStagingDirectory()
      .list()
      .map(({ name }) => name);
  },

  async remove(fileId) {
    const file = getStagedFile(fileId);
    if (file.exists) file.delete();
  },

  /** An upload task sends a whole file, so the range is copied to a file of its own first. */
  async sendPart({ fileId, part, url, signal, onProgress }) {
    const partFile = new File(Paths.cache, `${randomUUID()}.part`);
    partFile.write(readRange(fileId, part));
    try {
      const { status } = await partFile.upload(url, {
        httpMethod: 'PUT',
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      });
      return status;
    } finally {
      partFile.delete();
    }
  },
};

function getStagingDirectory() {
  const directory = new Directory(Paths.document, 'drafts');
  directory.create({ idempotent: true });
  return directory;
}

function getStagedFile(fileId) {
  return new File(getStagingDirectory(), fileId);
}

/** iOS returns no thumbnails before the player has its item. */
function waitUntilLoaded(player) {
  return new Promise((resolve, reject) => {
    function checkStatus({ status, error }) {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') {
        reject(new AppError('file-unreadable', `player failed: ${error?.message}`));
      }
    }
    player.addListener('statusChange', checkStatus);
    checkStatus({ status: player.status });
  });
}

function readRange(fileId, { offset, sizeBytes }) {
  const file = getStagedFile(fileId);
  if (!file.exists) throw new AppError('file-missing', `staged file ${fileId} does not exist`);
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(sizeBytes);
  } finally {
    handle.close();
  }
}
