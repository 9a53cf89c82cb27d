import {
  NavigationContainerRefContext,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { useConnectionStore } from '../../stores/connectionStore';
import { useOverlayStore } from '../../stores/overlayStore';

/** Returns whether this screen is focused while the app is in the foreground. */
export function useIsScreenActive() {
  const isFocused = useIsFocused();
  return useConnectionStore((state) => state.isForeground) && isFocused;
}

/** Returns whether this screen is focused, or shows through the sheet that took its focus. */
export function useIsScreenVisible() {
  const container = useContext(NavigationContainerRefContext);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => {
    function updateVisibility() {
      const isSheetOpen = container.getCurrentOptions()?.presentation === 'transparentModal';
      if (!isSheetOpen) setIsVisible(navigation.isFocused());
    }
    updateVisibility();
    return container.addListener('state', updateVisibility);
  }, [container, navigation]);

  return isFocused || isVisible;
}

export function useIsOverlayOpen() {
  return useOverlayStore(({ dialog, menu }) => Boolean(dialog || menu));
}
