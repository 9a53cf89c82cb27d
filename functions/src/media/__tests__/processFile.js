import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import {
  createTemporaryDirectory,
  removeTemporaryFiles,
  tools,
} from '../../../../test/support/mediaFiles.js';
import { POST_KINDS } from '../../../common/postKinds.js';
import { listServedNames, processMedia } from '../processMedia.js';

afterAll(removeTemporaryFiles);

/** Runs the production processor on one file, and returns its output with the paths of the served files. */
export async function processFile(kind, source, options) {
  const directory = createTemporaryDirectory();
  const file = {
    mediaType: POST_KINDS[kind].mediaTypes.at(-1),
    sizeBytes: (await stat(source)).size,
    source,
    read: () => readFile(source),
    ...options,
  };
  const { output } = await processMedia(tools, { kind, files: [file], directory });
  const [item] = output.media;
  return {
    ...output,
    item,
    fullPath: path.join(directory, item.fullName),
    feedPath: item.feedName && path.join(directory, item.feedName),
    servedPaths: listServedNames(output).map((name) => path.join(directory, name)),
  };
}
