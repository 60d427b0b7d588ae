import { Linking } from 'react-native';
import { systemSettingsStrings } from '../i18n/system-settings';
import { showToast } from './toast/show-toast';

/** Opens this app's page in the system settings, and tells the user when that fails. */
export function openSystemSettings(): void {
  Linking.openSettings().catch(() => showToast(systemSettingsStrings.openFailed));
}
