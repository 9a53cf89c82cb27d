import { listFileParts, PART_BATCH_SIZE } from '../../functions/common/uploadParts.js';

/**
 * Implements `MediaStore`: multipart upload through signed URLs. It imports nothing from React
 * Native and names its imports' extensions, so tests and benchmarks run it in Node.
 *
 * @param {(name: string, data: object) => Promise<object>} dependencies.callFunction
 * @param {import('./localFiles').LocalFiles['sendPart']} dependencies.sendPart
 */
export function createMediaStore({ callFunction, sendPart }) {
  async function uploadFile({ attempt, fileIndex, file, parts, signal, onSentBytes }) {
    let storedBytes = 0;
    for (let start = 0; start < parts.length; start += PART_BATCH_SIZE) {
      const batch = parts.slice(start, start + PART_BATCH_SIZE);
      const partNumbers = batch.map(({ partNumber }) => partNumber);
      const { urls } = await callFunction('signUploadParts', {
        ...attempt,
        fileIndex,
        partNumbers,
      });

      for (const [index, part] of batch.entries()) {
        assertNotAborted(signal);
        const onProgress = (sentBytes) => onSentBytes(storedBytes + sentBytes);
        const status = await sendPart({
          fileId: file.id,
          part,
          url: urls[index],
          signal,
          onProgress,
        });
        if (status !== 200) {
          throw new Error(`PUT of part ${part.partNumber} failed with status ${status}`);
        }
        storedBytes += part.sizeBytes;
        onSentBytes(storedBytes);
      }
    }
  }

  return {
    /**
     * Sends the parts that storage lacks, so calling it again with the same request resumes.
     * Resolves with the id of the post's attempt once the post has left `uploading`.
     *
     * @param {object} request The input of the `startUpload` callable, with an `id` on each file.
     * @param {() => void} [options.onStart] Reports that the post exists on the server.
     * @param {(fraction: number) => void} [options.onProgress]
     */
    async upload({ files, ...request }, { onStart, onProgress = () => {}, signal } = {}) {
      const { status, attemptId, missingPartNumbers } = await callFunction('startUpload', {
        ...request,
        files: files.map(({ id: _id, ...description }) => description),
      });
      if (status !== 'uploading') return attemptId;
      assertNotAborted(signal);
      onStart?.();

      const attempt = { postId: request.postId, attemptId };
      const missingParts = files.map((file, fileIndex) => {
        const fileParts = listFileParts(file.sizeBytes);
        return missingPartNumbers[fileIndex].map((partNumber) => fileParts[partNumber - 1]);
      });
      const totalBytes = Math.max(1, sumBytes(files));

      for (const [fileIndex, file] of files.entries()) {
        const remainingBytes = sumBytes(missingParts.slice(fileIndex).flat());
        const onSentBytes = (sentBytes) =>
          onProgress(1 - (remainingBytes - sentBytes) / totalBytes);
        onSentBytes(0);
        await uploadFile({
          attempt,
          fileIndex,
          file,
          parts: missingParts[fileIndex],
          signal,
          onSentBytes,
        });
      }
      assertNotAborted(signal);
      await callFunction('completeUpload', attempt);
      return attemptId;
    },

    /** Deletes a post that is not published yet, with its parts and files. */
    async remove(postId) {
      await callFunction('cancelPost', { postId });
    },
  };
}

function sumBytes(items) {
  return items.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

// React Native's AbortSignal has no throwIfAborted.
function assertNotAborted(signal) {
  if (signal?.aborted) throw new Error('the upload was aborted');
}
