import { waitFor } from '@testing-library/react-native';
import { createWakeLock } from './wake-lock';

const mockActiveTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => void mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag: string) => void mockActiveTags.delete(tag),
}));

test('releasing one of two locks leaves the other active', async () => {
  const wakeLock = createWakeLock();
  const releaseFirstLock = wakeLock.acquireLock();
  wakeLock.acquireLock();

  releaseFirstLock();

  await waitFor(() => expect([...mockActiveTags]).toEqual(['wake-lock-2']));
});
