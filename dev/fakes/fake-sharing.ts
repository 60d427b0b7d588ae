import type { Sharing } from '../../src/services/sharing';
import type { FakeFileStorage } from './fake-file-storage';
import { createObservable, type Observable } from './observable';

type SharedFile = { name: string; mimeType: string; bytes: Uint8Array<ArrayBuffer> };

export type FakeSharing = Sharing & {
  lastSharedText: Observable<string | null>;
  /** Its value can be passed to `fileStorage.setPickedFile`. */
  lastSharedFile: Observable<SharedFile | null>;
};

export function createFakeSharing(fileStorage: FakeFileStorage): FakeSharing {
  const lastSharedText = createObservable<string | null>(null);
  const lastSharedFile = createObservable<SharedFile | null>(null);
  return {
    lastSharedText,
    lastSharedFile,
    shareText: async (text) => lastSharedText.set(text),
    async shareFile(file) {
      lastSharedFile.set({ name: file.name, mimeType: file.mimeType, bytes: fileStorage.readExport(file) });
    },
  };
}
