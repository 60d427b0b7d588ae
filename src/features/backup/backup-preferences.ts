import type { QueryClient } from '@tanstack/react-query';
import type { KeyValueStore } from '../../services/key-value-store';
import type { BackupManifest } from '../../storage/transfer/manifests';
import { queryKeys } from '../data-access';

/** The user's choices. The store's other keys are caches and the state of this device. */
const PREFERENCE_KEYS = ['themeName', 'freeThemeName', 'colorScheme', 'colorBlindnessMode', 'isLargeTouch'];

type Preferences = BackupManifest['preferences'];

export function readBackupPreferences(store: KeyValueStore): Preferences {
  const preferences: Preferences = {};
  for (const key of PREFERENCE_KEYS) {
    const json = store.getString(key);
    if (json !== null) preferences[key] = json;
  }
  return preferences;
}

/** The values need no validation, because `readPreference` validates them. A failure leaves the data restored. */
export function restorePreferences(
  store: KeyValueStore,
  queryClient: QueryClient,
  preferences: Preferences,
): void {
  try {
    for (const [key, json] of Object.entries(preferences).filter(([name]) =>
      PREFERENCE_KEYS.includes(name),
    )) {
      store.setString(key, json);
      void queryClient.invalidateQueries({ queryKey: queryKeys.preference(key) });
    }
  } catch (error) {
    console.error('Restoring the preferences failed', error);
  }
}
