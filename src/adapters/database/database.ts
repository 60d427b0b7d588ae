import { hex } from '@scure/base';
import { Directory, Paths } from 'expo-file-system';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import type { Crypto } from '../../services/crypto';
import type { Database, DatabaseOpenResult } from '../../services/database';
import type { SecretStore } from '../../services/secret-store';
import { createConnection } from './create-connection';

// Each database has a random id, which names its file and its key. So no file and no key is ever overwritten.
//   database/<id>.db           the current database, with its write-ahead log
//   database-archives/<id>/    holds a former `database` directory

const FILE_EXTENSION = '.db';
const ID_BYTE_COUNT = 8;
const KEY_BYTE_COUNT = 32;

const getCurrentDirectory = () => new Directory(Paths.document, 'database');
const getArchiveDirectory = () => new Directory(Paths.document, 'database-archives');
const getSecretName = (databaseId: string) => `database-key-${databaseId}`;
const listEntries = (directory: Directory) => (directory.exists ? directory.list() : []);

function findDatabaseId(): string | undefined {
  const file = listEntries(getCurrentDirectory()).find(({ name }) => name.endsWith(FILE_EXTENSION));
  return file?.name.slice(0, -FILE_EXTENSION.length);
}

export function createDatabase(secretStore: SecretStore, crypto: Crypto): Database {
  let client: SQLiteDatabase | undefined;
  let openPromise: Promise<DatabaseOpenResult> | undefined;

  const createRandomHex = (byteCount: number) => hex.encode(crypto.getRandomBytes(byteCount));

  function closeClient(): void {
    client?.closeSync();
    client = undefined;
  }

  function openFile(databaseId: string, key: string): DatabaseOpenResult {
    try {
      client = openDatabaseSync(
        databaseId + FILE_EXTENSION,
        { useNewConnection: true },
        getCurrentDirectory().uri,
      );
      // A raw key skips SQLCipher's key derivation. Only the first read verifies it.
      client.execSync(`PRAGMA key = "x'${key}'"`);
      client.execSync('SELECT count(*) FROM sqlite_master');
      client.execSync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
      return { status: 'opened', connection: createConnection(client) };
    } catch (error) {
      console.warn(`Failed to open the database ${databaseId}`, error);
      closeClient();
      return { status: 'unreadable' };
    }
  }

  async function openOrCreateDatabase(): Promise<DatabaseOpenResult> {
    const existingId = findDatabaseId();
    const databaseId = existingId ?? createRandomHex(ID_BYTE_COUNT);
    const secretName = getSecretName(databaseId);
    let key: string | null;
    try {
      // A new key is read back before a file depends on it.
      if (!existingId) await secretStore.setSecret(secretName, createRandomHex(KEY_BYTE_COUNT));
      key = await secretStore.getSecret(secretName);
    } catch (error) {
      console.warn(`Failed to access the secret ${secretName}`, error);
      return { status: 'keyUnavailable' };
    }
    return key === null ? { status: 'keyMissing' } : openFile(databaseId, key);
  }

  return {
    open() {
      openPromise ??= openOrCreateDatabase().finally(() => {
        // A failure is not cached, so that the next call retries.
        if (!client) openPromise = undefined;
      });
      return openPromise;
    },
    async archive() {
      closeClient();
      openPromise = undefined;
      const databaseId = findDatabaseId();
      if (!databaseId) return;
      const archive = new Directory(getArchiveDirectory(), databaseId);
      archive.create({ intermediates: true, idempotent: true });
      getCurrentDirectory().moveSync(archive);
    },
    async deleteArchives() {
      for (const archive of listEntries(getArchiveDirectory())) {
        // An interrupted `archive` leaves a directory with the current database's id.
        if (archive.name !== findDatabaseId()) await secretStore.deleteSecret(getSecretName(archive.name));
        archive.delete();
      }
    },
  };
}
