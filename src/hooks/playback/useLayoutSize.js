import { useState } from 'react';

/** Returns a view's size, which is null until it is measured, and the view's `onLayout` handler. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const handleLayout = ({ nativeEvent: { layout } }) => {
    // A hidden screen may measure as empty.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };
  return [size, handleLayout];
}
