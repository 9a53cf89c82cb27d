import { AccessibilityInfo, Keyboard } from 'react-native';
import { create } from 'zustand';
import { getErrorMessage } from '../utils/errorMessages';

const TOAST_DURATION_MS = 4000;

export const useOverlayStore = create(() => ({ dialog: null, menu: null, toast: null }));

let toastTimer;

export function showToast(message, { isError = false } = {}) {
  clearTimeout(toastTimer);
  useOverlayStore.setState({ toast: { message, isError } });
  AccessibilityInfo.announceForAccessibility(message);
  toastTimer = setTimeout(() => useOverlayStore.setState({ toast: null }), TOAST_DURATION_MS);
}

export function showErrorToast(error) {
  showToast(getErrorMessage(error), { isError: true });
}

/**
 * Resolves with whether the user confirmed.
 * @param {{ title: string, message: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean }} dialog
 */
export function confirmAction(dialog) {
  Keyboard.dismiss();
  dismissOverlays();
  return new Promise((resolve) => {
    function onAnswer(isConfirmed) {
      useOverlayStore.setState({ dialog: null });
      resolve(isConfirmed);
    }
    useOverlayStore.setState({ dialog: { ...dialog, onAnswer } });
  });
}

/** `actions` are `{ label, icon, onPress, isDestructive? }`; falsy entries are skipped. */
export function showActionMenu({ title, actions }) {
  Keyboard.dismiss();
  const onClose = () => useOverlayStore.setState({ menu: null });
  useOverlayStore.setState({ menu: { title, actions: actions.filter(Boolean), onClose } });
}

/** Closes the open menu, and cancels the open dialog. */
export function dismissOverlays() {
  const { dialog, menu } = useOverlayStore.getState();
  dialog?.onAnswer(false);
  menu?.onClose();
}
