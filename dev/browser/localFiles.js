import { AppError } from '../../src/utils/AppError';

const FRAME_WIDTH_PX = 240;

// Cache Storage keeps blobs on disk across a reload, as the phone's document directory does.
const openCache = () => caches.open('fondly-drafts');

async function getBlob(fileId) {
  const response = await (await openCache()).match(`/${fileId}`);
  if (!response) throw new AppError('file-missing', `staged file ${fileId} does not exist`);
  return response.blob();
}

function waitForEvent(video, eventName) {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, { once: true });
    video.onerror = () => reject(new AppError('file-unreadable', video.error.message));
  });
}

export const localFiles = {
  async stage(uri) {
    const id = crypto.randomUUID();
    const blob = await (await fetch(uri)).blob();
    await (await openCache()).put(`/${id}`, new Response(blob));
    return { id, sizeBytes: blob.size };
  },

  async getUri(fileId) {
    return URL.createObjectURL(await getBlob(fileId));
  },

  async getFrames(fileId, timesSec) {
    const video = Object.assign(document.createElement('video'), {
      src: await localFiles.getUri(fileId),
    });
    await waitForEvent(video, 'loadeddata');
    const canvas = document.createElement('canvas');
    canvas.width = FRAME_WIDTH_PX;
    canvas.height = (FRAME_WIDTH_PX * video.videoHeight) / video.videoWidth;

    const frames = [];
    for (const timeSec of timesSec) {
      video.currentTime = timeSec;
      await waitForEvent(video, 'seeked');
      canvas.getContext('2d').drawImage(video, 0, 0, canvas.width, canvas.height);
      frames.push({ uri: canvas.toDataURL('image/jpeg') });
    }
    URL.revokeObjectURL(video.src);
    return frames;
  },

  async listIds() {
    return (await (await openCache()).keys()).map(({ url }) => url.split('/').at(-1));
  },

  async remove(fileId) {
    await (await openCache()).delete(`/${fileId}`);
  },

  /** fetch reports no upload progress. */
  async sendPart({ fileId, part, url, signal, onProgress }) {
    const body = (await getBlob(fileId)).slice(part.offset, part.offset + part.sizeBytes);
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.upload.onprogress = ({ loaded }) => onProgress(loaded);
      request.onload = () => resolve(request.status);
      request.onloadend = () => reject(new Error(`PUT of part ${part.partNumber} got no response`));
      signal.addEventListener('abort', () => request.abort());
      request.open('PUT', url);
      request.send(body);
    });
  },
};
