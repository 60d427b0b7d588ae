import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { secretStore } from './secret-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('a secret is stored for this device only', async () => {
  await secretStore.setSecret('name', 'value');
  expect(setItemAsync).toHaveBeenCalledWith('name', 'value', { keychainAccessible: 'thisDeviceOnly' });
});

test('a failed read rejects instead of reporting a missing secret', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('locked'));
  await expect(secretStore.getSecret('name')).rejects.toThrow('locked');
});
