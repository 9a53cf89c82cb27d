import { getErrorMessage } from '../errorMessages';
import { formatDateTime } from '../format';

const formatPercent = (fraction) => `${Math.floor(fraction * 100)}%`;

const TEXT_BY_STATE = {
  draft: ({ draft }) => `Edited ${formatDateTime(draft.updatedAt)}`,
  offline: () => 'Paused. Continues when you’re back online.',
  waitingForWifi: () => 'Waiting for Wi-Fi',
  queued: () => 'Waiting to upload',
  uploading: ({ fraction }) => `Uploading · ${formatPercent(fraction)}`,
  reconnecting: () => 'Connection lost. Trying again…',
  uploadingElsewhere: () => 'Uploading from another device',
  processing: ({ fraction }) =>
    fraction > 0 ? `Processing · ${formatPercent(fraction)}` : 'Processing…',
  failed: ({ failureReason, draft }) =>
    getErrorMessage({ reason: failureReason, details: draft?.upload.failureDetails }),
  scheduled: ({ details }) =>
    details.scheduledAt
      ? `Posts ${formatDateTime(details.scheduledAt)}`
      : 'On hold. Open it to publish it.',
};

export function getStatusText(pendingPost) {
  return TEXT_BY_STATE[pendingPost.state](pendingPost);
}
