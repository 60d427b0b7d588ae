import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { concatenateBytes, decodeUint32, encodeUint32, UINT32_BYTE_COUNT } from './bytes';
import { type Container, type ContainerKind, createHeader, MAX_FILE_BYTES } from './container-header';
import type { CryptoProvider } from './crypto-provider';
import type { TransferCode } from './transfer-code';
import { TransferError } from './transfer-error';

const MAX_UNPACKED_BYTES = 500_000_000;
const MAX_CHUNK_BYTES = 16_000_000;

export type ContainerOutput = {
  crypto: CryptoProvider;
  code: TransferCode;
  writeBytes: (bytes: Uint8Array) => void;
  /** Defaults to the largest size that is read. */
  maxSizeBytes?: number;
};

function assertWithinLimit(name: string, byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount)
    throw new TransferError('tooLarge', `${name} ${byteCount} exceeds ${maxByteCount}`);
}

/** The writer and the reader share it, so that the app writes nothing that it would refuse. */
function createUnpackedSizeCheck(): (chunkByteCount: number) => void {
  let unpackedByteCount = 0;
  return (chunkByteCount) => {
    unpackedByteCount += chunkByteCount;
    assertWithinLimit('chunkByteCount', chunkByteCount, MAX_CHUNK_BYTES);
    assertWithinLimit('unpackedByteCount', unpackedByteCount, MAX_UNPACKED_BYTES);
  };
}

/** Binds a chunk to its container and its index. */
function getCipherParameters({ header, key }: Pick<Container, 'header' | 'key'>, chunkIndex: number) {
  return { key, additionalData: concatenateBytes([header, encodeUint32(chunkIndex)]) };
}

export type ChunkWriter = Awaited<ReturnType<typeof createChunkWriter>>;

export async function createChunkWriter(kind: ContainerKind, output: ContainerOutput) {
  const { crypto, code, writeBytes, maxSizeBytes = MAX_FILE_BYTES } = output;
  const container = await createHeader(crypto, kind, code);
  const checkUnpackedSize = createUnpackedSizeCheck();
  let sizeBytes = container.header.length;
  let chunkIndex = 0;
  writeBytes(container.header);

  async function writePlaintext(plaintext: Uint8Array): Promise<void> {
    const sealedBytes = await crypto.sealBytes(plaintext, getCipherParameters(container, chunkIndex));
    chunkIndex += 1;
    sizeBytes += UINT32_BYTE_COUNT + sealedBytes.length;
    assertWithinLimit('sizeBytes', sizeBytes, maxSizeBytes);
    writeBytes(concatenateBytes([encodeUint32(sealedBytes.length), sealedBytes]));
  }

  return {
    async writeChunk(content: object): Promise<void> {
      const jsonBytes = strToU8(JSON.stringify(content));
      checkUnpackedSize(jsonBytes.length);
      await writePlaintext(
        concatenateBytes([encodeUint32(jsonBytes.length), deflateSync(jsonBytes, { level: 3 })]),
      );
    },
    /** Writes the empty last chunk, whose index authenticates the chunk count. */
    writeEnd: () => writePlaintext(new Uint8Array(UINT32_BYTE_COUNT)),
  };
}

function unpackJson(deflatedBytes: Uint8Array, byteCount: number): unknown {
  try {
    // fflate does not grow a given `out`, so a false `byteCount` cannot exhaust the memory.
    return JSON.parse(strFromU8(inflateSync(deflatedBytes, { out: new Uint8Array(byteCount) })));
  } catch (error) {
    throw new TransferError('invalidContent', `A chunk is not deflated JSON: ${String(error)}`);
  }
}

export function createChunkReader(container: Container) {
  const { crypto, source, header } = container;
  const checkUnpackedSize = createUnpackedSizeCheck();
  let offset = header.length;
  let chunkIndex = 0;

  async function readBytes(byteCount: number): Promise<Uint8Array> {
    if (byteCount > MAX_CHUNK_BYTES)
      throw new TransferError('altered', `Chunk ${chunkIndex} claims ${byteCount} bytes`);
    const bytes = await source.readBytes(offset, byteCount);
    if (bytes.length < byteCount)
      throw new TransferError('truncated', `The source ends in chunk ${chunkIndex}`);
    offset += byteCount;
    return bytes;
  }

  return {
    getReadFraction: () => offset / source.sizeBytes,
    /** Returns the next chunk's content, or `undefined` at the authenticated end. Throws a `TransferError`. */
    async readChunk(): Promise<unknown> {
      const sealedBytes = await readBytes(decodeUint32(await readBytes(UINT32_BYTE_COUNT)));
      const plaintext = await crypto.openSealedBytes(sealedBytes, getCipherParameters(container, chunkIndex));
      if (!plaintext) throw new TransferError('altered', `Chunk ${chunkIndex} fails authentication`);
      chunkIndex += 1;

      const byteCount = decodeUint32(plaintext);
      checkUnpackedSize(byteCount);
      if (byteCount > 0) return unpackJson(plaintext.subarray(UINT32_BYTE_COUNT), byteCount);
      if (offset < source.sizeBytes)
        throw new TransferError('altered', `Bytes follow the end at offset ${offset}`);
      return undefined;
    },
  };
}
