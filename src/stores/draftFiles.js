import { POST_KINDS } from '../../functions/common/postKinds';
import { getAdapters } from '../adapters/registry';
import { getInterruptedPick, stageAsset } from '../services/captureService';
import { AppError } from '../utils/AppError';
import { createCenteredCrop } from '../utils/publishing/crop';
import { getDraft, isDraftEmpty, removeDraft, updateDraft, useDraftStore } from './draftStore';
import { showToast } from './overlayStore';

/** Stages picked assets and adds them to a draft: photos are appended, anything else is replaced. */
export async function addAssets(draftId, assets) {
  for (const asset of assets) {
    // The draft can be discarded while the picker copies a large file, or while it is staged.
    const draft = getDraft(draftId);
    if (!draft) return;
    const { maxFileCount } = POST_KINDS[draft.kind];
    if (draft.files.length >= maxFileCount) {
      throw new AppError('too-many-photos', `a post holds at most ${maxFileCount} photos`);
    }
    const file = await stageAsset(draft.kind, asset);
    updateDraft(draftId, (currentDraft) => ({ files: insertFile(currentDraft, file) }));
    await removeUnusedFiles([file.id]);
  }
}

function insertFile({ kind, files, cropAspect }, stagedFile) {
  const crop = stagedFile.mediaType === 'image' ? createCenteredCrop(stagedFile, cropAspect) : null;
  const file = { ...stagedFile, crop };
  if (kind === 'image') return [...files, file];
  const isAudioCover = kind === 'audio' && file.mediaType === 'image';
  return isAudioCover ? [files[0], file] : [file];
}

/** Deletes each staged file as soon as no draft holds it, also at sign-out. Returns the stop function. */
export function startFileCleanup(onError) {
  return useDraftStore.subscribe((state, previousState) => {
    removeUnusedFiles(listFileIds(previousState)).catch(onError);
  });
}

/** Removes orphaned files and empty drafts, and recovers a pick that the previous launch lost. */
export async function recoverDrafts() {
  const { drafts } = useDraftStore.getState();
  await removeUnusedFiles(await getAdapters().localFiles.listIds());

  const assets = await getInterruptedPick();
  const [latestDraft] = drafts
    .filter(({ upload }) => !upload)
    .sort((first, second) => second.updatedAt - first.updatedAt);
  if (assets.length > 0 && latestDraft) {
    await addAssets(latestDraft.id, assets);
    showToast('What you picked is saved in your drafts.');
  }
  for (const draft of drafts.map(({ id }) => getDraft(id))) {
    if (draft && isDraftEmpty(draft)) removeDraft(draft.id);
  }
}

async function removeUnusedFiles(fileIds) {
  const usedIds = new Set(listFileIds(useDraftStore.getState()));
  const unusedIds = fileIds.filter((fileId) => !usedIds.has(fileId));
  await Promise.all(unusedIds.map((fileId) => getAdapters().localFiles.remove(fileId)));
}

function listFileIds({ drafts }) {
  return drafts.flatMap(({ files }) => files.map(({ id }) => id));
}
