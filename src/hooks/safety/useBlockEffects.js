import { useEffect, useRef } from 'react';
import { invalidateFilteredQueries, purgeHiddenUsers } from '../../stores/blockCache';
import { useAccount } from '../useAccount';

/** Keeps cached lists in step with blocks, whichever of the two users or devices made the change. */
export function useBlockEffects() {
  const { hiddenUserIds } = useAccount();
  const previousIdsRef = useRef(hiddenUserIds);

  useEffect(() => {
    const previousIds = previousIdsRef.current;
    previousIdsRef.current = hiddenUserIds;
    const addedIds = hiddenUserIds.filter((id) => !previousIds.includes(id));
    if (addedIds.length > 0) purgeHiddenUsers(addedIds);
    if (previousIds.some((id) => !hiddenUserIds.includes(id))) invalidateFilteredQueries();
  }, [hiddenUserIds]);
}
