import type { SecretStore } from '../../src/services/secret-store';
import { createFakeKeyValueStore, type FakeKeyValueStore } from './fake-key-value-store';

export type FakeSecretStore = SecretStore & Pick<FakeKeyValueStore, 'entries'>;

export function createFakeSecretStore(): FakeSecretStore {
  const store = createFakeKeyValueStore();
  return {
    entries: store.entries,
    getSecret: async (key) => store.getString(key),
    setSecret: async (key, value) => store.setString(key, value),
    deleteSecret: async (key) => store.remove(key),
  };
}
