import { base64 } from '@scure/base';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import type { Crypto } from '../services/crypto';
import type { KeyValueStore } from '../services/key-value-store';
import type { SecretStore } from '../services/secret-store';

const STORE_ID = 'preferences';
const SECRET_NAME = 'key-value-store-key';
// In base64 these are 32 characters, the key length of AES-256. MMKV truncates a longer key.
const KEY_BYTE_COUNT = 24;

type Backend = Omit<KeyValueStore, 'open'>;

function createMemoryBackend(): Backend {
  const entries = new Map<string, string>();
  return {
    getString: (key) => entries.get(key) ?? null,
    setString: (key, value) => entries.set(key, value),
    remove: (key) => entries.delete(key),
    listKeys: () => [...entries.keys()],
    clear: () => entries.clear(),
  };
}

async function openMmkvBackend(secretStore: SecretStore, crypto: Crypto): Promise<Backend> {
  let encryptionKey = await secretStore.getSecret(SECRET_NAME);
  if (encryptionKey === null) {
    deleteMMKV(STORE_ID);
    encryptionKey = base64.encode(crypto.getRandomBytes(KEY_BYTE_COUNT));
    await secretStore.setSecret(SECRET_NAME, encryptionKey);
  }
  const store = createMMKV({ id: STORE_ID, encryptionKey, encryptionType: 'AES-256' });
  return {
    getString: (key) => store.getString(key) ?? null,
    setString(key, value) {
      // MMKV throws when the disk is full, and an uncaught error in a press handler ends a release build.
      try {
        store.set(key, value);
      } catch (error) {
        console.warn(`Failed to store "${key}"`, error);
      }
    },
    remove: (key) => store.remove(key),
    listKeys: () => store.getAllKeys(),
    clear: () => store.clearAll(),
  };
}

/** `open` never rejects: when the key cannot be read, this launch uses memory and leaves the file as it is. */
export function createKeyValueStore(secretStore: SecretStore, crypto: Crypto): KeyValueStore {
  let backendPromise: Promise<Backend> | undefined;
  let backend: Backend | undefined;

  function getBackend(): Backend {
    if (!backend) throw new Error('KeyValueStore.open has not resolved');
    return backend;
  }

  return {
    async open() {
      backendPromise ??= openMmkvBackend(secretStore, crypto).catch((error) => {
        console.warn('Failed to open the key-value store', error);
        return createMemoryBackend();
      });
      backend = await backendPromise;
    },
    getString: (key) => getBackend().getString(key),
    setString: (key, value) => getBackend().setString(key, value),
    remove: (key) => getBackend().remove(key),
    listKeys: () => getBackend().listKeys(),
    clear: () => getBackend().clear(),
  };
}
