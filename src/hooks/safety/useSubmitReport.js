import { useMutation } from '@tanstack/react-query';
import { blockUser } from '../../services/blockService';
import { createReport } from '../../services/moderationService';
import { invalidateBlockedUsers } from './useBlockedUsers';

export function useSubmitReport() {
  return useMutation({
    // Reports first, because a block hides the target.
    async mutationFn({ report, blockedId }) {
      await createReport(report);
      if (!blockedId) return;
      await blockUser(blockedId);
      invalidateBlockedUsers();
    },
  });
}
