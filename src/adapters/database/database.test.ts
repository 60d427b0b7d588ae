import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import { createFakeCrypto } from '../../../dev/fakes/fake-crypto';
import { createFakeSecretStore, type FakeSecretStore } from '../../../dev/fakes/fake-secret-store';
import { createDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

/** Models SQLCipher: a new file records the connection's first statement, and a read needs the same one. */
function openMockDatabase(fileName: string, _options: unknown, directoryUri?: string) {
  const file = new File(directoryUri!, fileName);
  let keyStatement: string | undefined;
  function execSync(source: string): void {
    if (!file.exists) {
      file.create({ intermediates: true });
      file.write(source);
    }
    if (keyStatement && keyStatement !== file.textSync()) throw new Error('file is not a database');
    keyStatement ??= source;
  }
  return { execSync, closeSync: jest.fn() } as unknown as SQLiteDatabase;
}

function listFiles(directory = Paths.document): File[] {
  return directory.list().flatMap((entry) => (entry instanceof Directory ? listFiles(entry) : entry));
}

let secretStore: FakeSecretStore;
const launchDatabase = () => createDatabase(secretStore, createFakeCrypto());
const listFileContents = () =>
  listFiles()
    .map((file) => file.textSync())
    .sort();
const listKeyStatements = () =>
  Object.values(secretStore.entries.get())
    .map((key) => `PRAGMA key = "x'${key}'"`)
    .sort();

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  secretStore = createFakeSecretStore();
  jest.mocked(openDatabaseSync).mockImplementation(openMockDatabase);
  for (const entry of Paths.document.list()) entry.delete();
});

describe('on first launch', () => {
  test('the file is keyed with the 256-bit raw key in the secret store', async () => {
    await launchDatabase().open();
    expect(listFileContents()).toEqual([expect.stringMatching(/x'[\da-f]{64}'/)]);
    expect(listFileContents()).toEqual(listKeyStatements());
  });

  test('concurrent calls to open create one database', async () => {
    const database = launchDatabase();
    await Promise.all([database.open(), database.open()]);
    expect(listFiles()).toHaveLength(1);
  });

  test('no file is created when the key cannot be saved', async () => {
    jest.spyOn(secretStore, 'setSecret').mockRejectedValue(new Error('locked'));
    expect(await launchDatabase().open()).toEqual({ status: 'keyUnavailable' });
    expect(listFiles()).toEqual([]);
  });
});

describe('on a later launch', () => {
  beforeEach(() => launchDatabase().open());

  test('open uses the existing file', async () => {
    expect((await launchDatabase().open()).status).toBe('opened');
    expect(listFiles()).toHaveLength(1);
  });

  test('a failed key read can be retried', async () => {
    jest.spyOn(secretStore, 'getSecret').mockRejectedValueOnce(new Error('locked'));
    const database = launchDatabase();
    expect((await database.open()).status).toBe('keyUnavailable');
    expect((await database.open()).status).toBe('opened');
  });

  test('a missing key is reported and not replaced', async () => {
    secretStore.entries.set({});
    expect(await launchDatabase().open()).toEqual({ status: 'keyMissing' });
    expect(secretStore.entries.get()).toEqual({});
  });

  test('a corrupt file is reported and left as it is', async () => {
    listFiles()[0]!.write('corrupt');
    expect(await launchDatabase().open()).toEqual({ status: 'unreadable' });
    expect(listFileContents()).toEqual(['corrupt']);
  });

  test('archive keeps the old file and key beside a new database', async () => {
    const database = launchDatabase();
    await database.archive();
    await database.open();
    expect(listFiles()).toHaveLength(2);
    expect(listFileContents()).toEqual(listKeyStatements());
  });

  test('deleteArchives leaves only the current file and key', async () => {
    const database = launchDatabase();
    await database.archive();
    await database.open();
    await database.deleteArchives();
    expect(listFiles().map((file) => file.parentDirectory.name)).toEqual(['database']);
    expect(listFileContents()).toEqual(listKeyStatements());
  });

  test('deleteArchives keeps the current key after an interrupted archive', async () => {
    jest.spyOn(Directory.prototype, 'moveSync').mockImplementationOnce(() => {
      throw new Error('interrupted');
    });
    await expect(launchDatabase().archive()).rejects.toThrow('interrupted');
    await launchDatabase().deleteArchives();
    expect((await launchDatabase().open()).status).toBe('opened');
  });
});
