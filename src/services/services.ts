import type { Camera } from './camera';
import type { Clock } from './clock';
import type { Crypto } from './crypto';
import type { Database } from './database';
import type { DatePicker } from './date-picker';
import type { Haptics } from './haptics';
import type { KeyValueStore } from './key-value-store';
import type { NetworkMonitor } from './network-monitor';
import type { ProductDatabase } from './product-database';
import type { SecretStore } from './secret-store';

/** Everything that the app needs from the device or the network. The entry point supplies it. */
export type Services = {
  camera: Camera;
  clock: Clock;
  crypto: Crypto;
  database: Database;
  datePicker: DatePicker;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  networkMonitor: NetworkMonitor;
  productDatabase: ProductDatabase;
  secretStore: SecretStore;
};
