import type { Directory, File } from 'expo-file-system';

/** Deletes a cache entry. A failure is only logged, because the next launch deletes the entry again. */
export function deleteCacheEntry(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    console.warn(`Failed to delete ${entry.uri}`, error);
  }
}
