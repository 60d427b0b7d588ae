/** A temporary file for `Sharing.shareFile`. It is deleted at the next launch. */
export type ExportedFile = { uri: string; name: string; mimeType: string };

export type PickedFile = {
  name: string;
  sizeBytes: number;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  /** Deletes the app's temporary copy. */
  close(): void;
};

export interface FileStorage {
  /** Creates a file from the chunks that `writeContent` writes. When that throws, no file remains. */
  writeExport(
    metadata: Omit<ExportedFile, 'uri'>,
    writeContent: (writeChunk: (chunk: Uint8Array) => void) => void | Promise<void>,
  ): Promise<ExportedFile>;
  /** Shows the system file picker. Returns `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes exports, copies of picked files and photos. The entry point calls it at launch. */
  deleteTemporaryFiles(): void;
}
