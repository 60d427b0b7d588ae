/** Synchronous storage for data that may be lost: display preferences and the lookup cache. */
export interface KeyValueStore {
  /** Loads the encryption key. The other methods require it to have resolved. */
  open(): Promise<void>;
  getString(key: string): string | null;
  setString(key: string, value: string): void;
  remove(key: string): void;
  listKeys(): string[];
  /** Truncates the file. After `remove`, an entry's bytes stay in it. */
  clear(): void;
}
