export { confirmAction, showActionMenu, showErrorToast, showToast } from '../stores/overlayStore';
