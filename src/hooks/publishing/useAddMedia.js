import { useMutation } from '@tanstack/react-query';
import { POST_KINDS } from '../../../functions/common/postKinds';
import { captureWithCamera, pickAudioFile, pickFromLibrary } from '../../services/captureService';
import { addAssets } from '../../stores/draftFiles';
import { showErrorToast } from '../overlays';

/**
 * `mutate(source)` adds files to the draft from `library`, `photo`, `video`, `audioFile` or `cover`.
 * A failure shows a toast, unless its reason is among `inlineReasons`.
 */
export function useAddMedia({ id, kind, files }, { inlineReasons = [] } = {}) {
  const { mediaTypes, maxFileCount } = POST_KINDS[kind];
  const getAssetsBySource = {
    library: () => pickFromLibrary(mediaTypes, maxFileCount ? maxFileCount - files.length : 1),
    photo: () => captureWithCamera(kind, 'image'),
    video: () => captureWithCamera(kind, 'video'),
    audioFile: pickAudioFile,
    cover: () => pickFromLibrary(['image'], 1),
  };

  return useMutation({
    mutationFn: async (source) => addAssets(id, await getAssetsBySource[source]()),
    meta: { showsErrorInline: true },
    onError(error) {
      // The pickers and the file system reject without a reason.
      if (!error.reason) showErrorToast({ reason: 'capture-failed' });
      else if (!inlineReasons.includes(error.reason)) showErrorToast(error);
    },
  });
}
