import { Linking } from 'react-native';
import { getAdapters } from '../adapters/registry';
import { showErrorToast } from '../stores/overlayStore';

/** @param {'terms' | 'privacy' | 'support'} name */
export function openConfiguredLink(name) {
  return Linking.openURL(getAdapters().links[name]).catch(showErrorToast);
}
