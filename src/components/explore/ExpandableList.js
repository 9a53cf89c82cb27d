import { useState } from 'react';
import { Button } from '../Button';

/** Calls `children` with the first `collapsedCount` items, or with all once the user asks for them. */
export function ExpandableList({ items, itemsName, collapsedCount = 5, children }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      {children(isExpanded ? items : items.slice(0, collapsedCount))}
      {items.length > collapsedCount && (
        <Button
          label={isExpanded ? `Show fewer ${itemsName}` : `Show all ${items.length} ${itemsName}`}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
