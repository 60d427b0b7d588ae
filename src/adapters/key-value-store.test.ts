import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';
import { createFakeCrypto } from '../../dev/fakes/fake-crypto';
import { createFakeSecretStore } from '../../dev/fakes/fake-secret-store';
import { createKeyValueStore } from './key-value-store';

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(() => ({ getString: () => undefined })),
  deleteMMKV: jest.fn(),
}));

async function openStore(secretStore = createFakeSecretStore()) {
  const store = createKeyValueStore(secretStore, createFakeCrypto());
  await store.open();
  return store;
}

const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => undefined);

beforeEach(() => jest.clearAllMocks());

test('the store is encrypted with a 32-character AES-256 key', async () => {
  await openStore();
  expect(createMMKV).toHaveBeenCalledWith({
    id: 'preferences',
    encryptionType: 'AES-256',
    encryptionKey: expect.stringMatching(/^[\w+/]{32}$/),
  });
});

test('a second launch uses the key of the first', async () => {
  const secretStore = createFakeSecretStore();
  await openStore(secretStore);
  await openStore(secretStore);
  const [firstCall, secondCall] = jest.mocked(createMMKV).mock.calls;
  expect(secondCall).toEqual(firstCall);
});

test('a missing key resets the file', async () => {
  await openStore();
  expect(deleteMMKV).toHaveBeenCalledWith('preferences');
});

test('an absent entry is null', async () => {
  expect((await openStore()).getString('theme')).toBeNull();
});

test('a failed key read falls back to memory and leaves the file unopened', async () => {
  const store = await openStore({
    ...createFakeSecretStore(),
    getSecret: () => Promise.reject(new Error('locked')),
  });
  store.setString('theme', 'dark');

  expect(store.getString('theme')).toBe('dark');
  expect(createMMKV).not.toHaveBeenCalled();
  expect(deleteMMKV).not.toHaveBeenCalled();
});

test('a failed write is logged and does not throw', async () => {
  const error = new Error('disk full');
  jest.mocked(createMMKV).mockReturnValueOnce({
    set() {
      throw error;
    },
  } as unknown as MMKV);

  (await openStore()).setString('theme', 'dark');

  expect(warnSpy).toHaveBeenCalledWith('Failed to store "theme"', error);
});
