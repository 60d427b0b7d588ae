import type { SqlJsStatic } from 'sql.js';
import type { Services } from '../../src/services/services';
import { createFakeCamera } from './fake-camera';
import { createFakeClock } from './fake-clock';
import { createFakeCrypto } from './fake-crypto';
import { createFakeDatabase } from './fake-database';
import { createFakeDatePicker } from './fake-date-picker';
import { createFakeHaptics } from './fake-haptics';
import { createFakeKeyValueStore } from './fake-key-value-store';
import { createFakeNetworkMonitor } from './fake-network-monitor';
import { createFakeProductDatabase } from './fake-product-database';
import { createFakeSecretStore } from './fake-secret-store';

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
  const networkMonitor = createFakeNetworkMonitor();
  return {
    camera: createFakeCamera(),
    clock: createFakeClock(now),
    crypto: createFakeCrypto(),
    database: createFakeDatabase(sqlJs, databaseFile),
    datePicker: createFakeDatePicker(),
    haptics: createFakeHaptics(),
    keyValueStore: createFakeKeyValueStore(),
    networkMonitor,
    productDatabase: createFakeProductDatabase(networkMonitor),
    secretStore: createFakeSecretStore(),
  } satisfies Services;
}
