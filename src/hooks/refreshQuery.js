import { showErrorToast } from '../stores/overlayStore';

/** Refetches at the user's request. After a failure the old data stays on screen, so a toast reports it. */
export async function refreshQuery(query) {
  const { error, data } = await query.refetch();
  if (error && data) showErrorToast(error);
}
