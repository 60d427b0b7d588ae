import type { SqlJsStatic } from 'sql.js';
import type { Services } from '../../src/services/services';
import { createFakeAdBanner } from './fake-ad-banner';
import { createFakeCamera } from './fake-camera';
import { createFakeChartSurface } from './fake-chart-surface';
import { createFakeClock } from './fake-clock';
import { createFakeCrypto } from './fake-crypto';
import { createFakeDatabase } from './fake-database';
import { createFakeDatePicker } from './fake-date-picker';
import { createFakeEntitlements } from './fake-entitlements';
import { createFakeFileStorage } from './fake-file-storage';
import { createFakeHaptics } from './fake-haptics';
import { createFakeKeyValueStore } from './fake-key-value-store';
import { createFakeNetworkMonitor } from './fake-network-monitor';
import { createFakeNotificationScheduler } from './fake-notification-scheduler';
import { createFakeProductDatabase } from './fake-product-database';
import { createFakeSecretStore } from './fake-secret-store';
import { createFakeSharing } from './fake-sharing';
import { createFakeSpeechRecognizer } from './fake-speech-recognizer';
import { createFakeTextRecognizer } from './fake-text-recognizer';
import { createFakeWakeLock } from './fake-wake-lock';

type FakeServicesOptions = {
  sqlJs: SqlJsStatic;
  /** The clock's initial time. Defaults to the system time. */
  now?: Date;
  /** The SQLite file to start from. Defaults to an empty database. */
  databaseFile?: Uint8Array;
};

/** `Services` plus the controls that tests and the dev panel use. */
export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices({ sqlJs, now, databaseFile }: FakeServicesOptions) {
  const clock = createFakeClock(now);
  const fileStorage = createFakeFileStorage();
  const networkMonitor = createFakeNetworkMonitor();
  return {
    adBanner: createFakeAdBanner(),
    appInfo: { version: '0.0.0', contactEmail: 'destek@example.com' },
    camera: createFakeCamera(),
    chartSurface: createFakeChartSurface(),
    clock,
    crypto: createFakeCrypto(),
    database: createFakeDatabase(sqlJs, databaseFile),
    datePicker: createFakeDatePicker(),
    entitlements: createFakeEntitlements(networkMonitor),
    fileStorage,
    haptics: createFakeHaptics(),
    keyValueStore: createFakeKeyValueStore(),
    networkMonitor,
    notificationScheduler: createFakeNotificationScheduler(clock),
    productDatabase: createFakeProductDatabase(networkMonitor),
    secretStore: createFakeSecretStore(),
    sharing: createFakeSharing(fileStorage),
    speechRecognizer: createFakeSpeechRecognizer(),
    textRecognizer: createFakeTextRecognizer(),
    wakeLock: createFakeWakeLock(),
  } satisfies Services;
}
