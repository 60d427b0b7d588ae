import { concatenateBytes } from '../../src/domain/transfer/bytes';
import type { ExportedFile, FileStorage, PickedFile } from '../../src/services/file-storage';

type MemoryFile = { name: string; bytes: Uint8Array };

export type FakeFileStorage = FileStorage & {
  /** Sets the file that the picker returns. `null` means that the user cancels. */
  setPickedFile(file: MemoryFile | null): void;
  readExport(file: ExportedFile): Uint8Array<ArrayBuffer>;
};

function openMemoryFile({ name, bytes }: MemoryFile): PickedFile {
  let isClosed = false;
  return {
    name,
    sizeBytes: bytes.length,
    async readBytes(offset, byteCount) {
      if (isClosed) throw new Error(`The picked file "${name}" is closed`);
      return bytes.slice(offset, offset + byteCount);
    },
    close() {
      isClosed = true;
    },
  };
}

export function createFakeFileStorage(): FakeFileStorage {
  const exportsByUri = new Map<string, Uint8Array<ArrayBuffer>>();
  let pickedFile: MemoryFile | null = null;

  return {
    setPickedFile(file) {
      pickedFile = file;
    },
    readExport({ uri }) {
      const bytes = exportsByUri.get(uri);
      if (!bytes) throw new Error(`No export exists at ${uri}`);
      return bytes;
    },
    async writeExport(metadata, writeContent) {
      const chunks: Uint8Array[] = [];
      await writeContent((chunk) => void chunks.push(chunk.slice()));
      const uri = `memory://exports/${metadata.name}`;
      exportsByUri.set(uri, concatenateBytes(chunks));
      return { ...metadata, uri };
    },
    pickFile: async () => pickedFile && openMemoryFile(pickedFile),
    deleteTemporaryFiles: () => exportsByUri.clear(),
  };
}
