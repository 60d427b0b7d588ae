import { Linking } from 'react-native';
import { navigationStrings } from '../i18n/navigation';
import { showToast } from './toast/show-toast';

/** Opens `url` in another app, and tells the user when no app handles it. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast(navigationStrings.linkFailed));
}
