import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmAction } from '../stores/overlayStore';

/** Asks before the screen closes with unsaved input. Call the returned function before leaving after a save. */
export function useDiscardConfirmation(hasUnsavedInput) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed =
      isLeavingAllowed.current ||
      (await confirmAction({
        title: 'Discard your changes?',
        message: 'What you entered hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
