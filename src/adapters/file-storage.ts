import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStorage } from '../services/file-storage';
import { deleteCacheEntry } from './delete-cache-entry';

const EXPORT_DIRECTORY_NAME = 'Exports';
// expo-camera, expo-image-manipulator and expo-document-picker choose the other names.
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Camera', 'ImageManipulator', 'DocumentPicker'];

function readFileRange(file: File, offset: number, byteCount: number): Uint8Array {
  const availableByteCount = Math.min(byteCount, file.size - offset);
  if (availableByteCount <= 0) return new Uint8Array();
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(availableByteCount);
  } finally {
    handle.close();
  }
}

let exportCount = 0;

export const fileStorage: FileStorage = {
  async writeExport(metadata, writeContent) {
    // The receiving app can read its URI late, when a later export has the same name and other contents.
    exportCount += 1;
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, String(exportCount), metadata.name);
    file.create({ intermediates: true, overwrite: true });
    try {
      await writeContent((chunk) => file.write(chunk, { append: true }));
    } catch (error) {
      deleteCacheEntry(file);
      throw error;
    }
    return { ...metadata, uri: file.uri };
  },
  async pickFile() {
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      readBytes: async (offset, byteCount) => readFileRange(file, offset, byteCount),
      close: () => deleteCacheEntry(file),
    };
  },
  deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) deleteCacheEntry(new Directory(Paths.cache, name));
  },
};
