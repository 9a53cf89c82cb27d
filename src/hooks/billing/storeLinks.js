import { Linking } from 'react-native';
import { showErrorToast } from '../overlays';

const MANAGEMENT_URLS = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play: 'https://play.google.com/store/account/subscriptions',
};

/** Opens the page of the store that sold `subscription`, where it is cancelled or its payment fixed. */
export function openStoreManagement({ store }) {
  return Linking.openURL(MANAGEMENT_URLS[store]).catch(showErrorToast);
}
