export {
  confirmAction,
  dismissOverlays,
  showActionMenu,
  showErrorToast,
  showToast,
} from '../stores/overlayStore';
