import type { FileStorage } from '../../src/services/file-storage';
import type { Sharing } from '../../src/services/sharing';
import type { FakeFileStorage } from '../fakes/fake-file-storage';

function showFileChooser(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    // A detached input can be garbage-collected while its chooser is open.
    document.body.append(input);
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0] ?? null);
      input.remove();
    };
    input.click();
  });
}

export function createBrowserFileStorage(fileStorage: FakeFileStorage): FileStorage {
  return {
    ...fileStorage,
    async pickFile() {
      const file = await showFileChooser();
      fileStorage.setPickedFile(file && { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) });
      return fileStorage.pickFile();
    },
  };
}

/** Shares a file by downloading it. */
export function createBrowserSharing(sharing: Sharing, fileStorage: FakeFileStorage): Sharing {
  return {
    shareText: sharing.shareText,
    async shareFile(file) {
      await sharing.shareFile(file);
      const href = URL.createObjectURL(new Blob([fileStorage.readExport(file)], { type: file.mimeType }));
      Object.assign(document.createElement('a'), { href, download: file.name }).click();
      URL.revokeObjectURL(href);
    },
  };
}
