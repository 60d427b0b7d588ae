import { sumBy } from '../collections/sum';

export const UINT32_BYTE_COUNT = 4;

export type ByteSource = {
  sizeBytes: number;
  /** Returns fewer than `byteCount` bytes only at the end of the source. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
};

export function createByteSource(bytes: Uint8Array): ByteSource {
  return {
    sizeBytes: bytes.length,
    readBytes: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
  };
}

export function concatenateBytes(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns what `writeContent` writes. */
export async function collectBytes(
  writeContent: (writeBytes: (bytes: Uint8Array) => void) => Promise<void>,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await writeContent((bytes) => chunks.push(bytes));
  return concatenateBytes(chunks);
}

export function areBytesEqual(left: Uint8Array, right: Uint8Array): boolean {
  return left.length === right.length && left.every((byte, index) => byte === right[index]);
}

/** Big-endian. */
export function encodeUint32(value: number): Uint8Array {
  const bytes = new Uint8Array(UINT32_BYTE_COUNT);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

export function decodeUint32(bytes: Uint8Array): number {
  return bytes.subarray(0, UINT32_BYTE_COUNT).reduce((value, byte) => value * 256 + byte, 0);
}
