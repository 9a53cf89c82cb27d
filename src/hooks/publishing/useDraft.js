import { useMutation } from '@tanstack/react-query';
import {
  createDraft,
  isDraftEmpty,
  queueDraft,
  removeDraft,
  updateDraft,
  useDraftStore,
} from '../../stores/draftStore';
import { createCenteredCrop } from '../../utils/publishing/crop';

/** Resolves with the id of a new draft of the given kind. */
export function useCreateDraft() {
  return useMutation({ mutationFn: async (kind) => createDraft(kind) });
}

/** Returns a draft and its editing functions. Every change is saved at once. */
export function useDraft(draftId) {
  const draft = useDraftStore(({ drafts }) => drafts.find(({ id }) => id === draftId));
  const updateFiles = (change) => updateDraft(draftId, ({ files }) => ({ files: change(files) }));

  return {
    draft,
    isEmpty: !draft || isDraftEmpty(draft),
    updateDetails: (fields) =>
      updateDraft(draftId, ({ details }) => ({ details: { ...details, ...fields } })),
    updateFile: (fileId, fields) =>
      updateFiles((files) =>
        files.map((file) => (file.id === fileId ? { ...file, ...fields } : file)),
      ),
    removeFile: (fileId) => updateFiles((files) => files.filter(({ id }) => id !== fileId)),
    removeAllFiles: () => updateFiles(() => []),
    moveFileEarlier: (index) =>
      updateFiles((files) => [
        ...files.slice(0, index - 1),
        files[index],
        files[index - 1],
        ...files.slice(index + 1),
      ]),
    setCropAspect: (cropAspect) =>
      updateDraft(draftId, ({ files }) => ({
        cropAspect,
        files: files.map((file) => ({ ...file, crop: createCenteredCrop(file, cropAspect) })),
      })),
    queueDraft: () => queueDraft(draftId),
    removeDraft: () => removeDraft(draftId),
  };
}
