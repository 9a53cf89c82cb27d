// Drives the app's upload code from Node, where a file's id is its path.
import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { createPostId } from '../../functions/common/postId.js';
import { POST_KINDS } from '../../functions/common/postKinds.js';

/** Implements `LocalFiles.sendPart`. */
export async function sendPartFromDisk({ fileId, part, url, signal }) {
  const file = await open(fileId);
  const { buffer } = await file.read({
    buffer: Buffer.alloc(part.sizeBytes),
    position: part.offset,
  });
  await file.close();
  return (await fetch(url, { method: 'PUT', body: buffer, signal })).status;
}

/** @param {({ path: string } | string)[]} files A path, or a path with edits such as `trim`. */
export function createUploadRequest(author, kind, files, details) {
  return {
    postId: createPostId(author.id, randomUUID()),
    attemptId: randomUUID(),
    kind,
    details: { caption: '', access: 'free', areCommentsEnabled: true, ...details },
    files: files
      .map((file) => (typeof file === 'string' ? { path: file } : file))
      .map(({ path, ...edits }) => ({
        id: path,
        mediaType: POST_KINDS[kind].mediaTypes.at(-1),
        sizeBytes: statSync(path).size,
        ...edits,
      })),
  };
}
