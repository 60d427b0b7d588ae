import type { FakeDatabase } from '../fakes/fake-database';

const STORE_NAME = 'files';
const FILE_KEY = 'pantry.db';

type DatabaseFileStore = {
  readFile(): Promise<Uint8Array | undefined>;
  writeFile(file: Uint8Array): void;
};

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Uses IndexedDB, because the file can exceed the 5 MB quota of `localStorage`. */
export async function openDatabaseFileStore(): Promise<DatabaseFileStore> {
  const request = indexedDB.open('pantry-preview');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  const indexedDatabase = await waitForResult(request);
  return {
    readFile: () =>
      waitForResult(indexedDatabase.transaction(STORE_NAME).objectStore(STORE_NAME).get(FILE_KEY)),
    writeFile(file) {
      const transaction = indexedDatabase.transaction(STORE_NAME, 'readwrite');
      transaction.onabort = () => reportError(transaction.error);
      transaction.objectStore(STORE_NAME).put(file, FILE_KEY);
      // An explicit commit does not wait for the page, which may be reloading.
      transaction.commit();
    },
  };
}

export function persistDatabase(database: FakeDatabase, fileStore: DatabaseFileStore): void {
  let isSaveQueued = false;
  database.subscribeToWrites(() => {
    if (isSaveQueued) return;
    isSaveQueued = true;
    // Transactions are synchronous, so a microtask runs after the commit.
    queueMicrotask(() => {
      isSaveQueued = false;
      fileStore.writeFile(database.exportFile());
    });
  });
}
