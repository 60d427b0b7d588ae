import { strToU8 } from 'fflate';
import { areBytesEqual, type ByteSource, concatenateBytes } from './bytes';
import type { CryptoProvider } from './crypto-provider';
import type { TransferCode } from './transfer-code';
import { TransferError } from './transfer-error';

// docs/formats.md describes the layout.

export const MAX_FILE_BYTES = 100_000_000;

const MAGIC_BYTES = strToU8('AKILER');
const FORMAT_VERSION = 1;
const CONTAINER_KINDS = ['backup', 'home', 'request'] as const;
const OFFSETS = { version: 6, kind: 7, salt: 8, keyCheck: 24, checksum: 32, end: 36 };

export type ContainerKind = (typeof CONTAINER_KINDS)[number];

function deriveKey(crypto: CryptoProvider, header: Uint8Array, code: TransferCode): Promise<Uint8Array> {
  // The code has 128 random bits, so a slow password hash would add nothing.
  return crypto.calculateSha256(concatenateBytes([header.slice(0, OFFSETS.keyCheck), strToU8(code)]));
}

async function calculateKeyCheck(crypto: CryptoProvider, key: Uint8Array): Promise<Uint8Array> {
  return (await crypto.calculateSha256(key)).slice(0, OFFSETS.checksum - OFFSETS.keyCheck);
}

async function calculateChecksum(crypto: CryptoProvider, header: Uint8Array): Promise<Uint8Array> {
  const digest = await crypto.calculateSha256(header.slice(0, OFFSETS.checksum));
  return digest.slice(0, OFFSETS.end - OFFSETS.checksum);
}

export async function createHeader(crypto: CryptoProvider, kind: ContainerKind, code: TransferCode) {
  const header = new Uint8Array(OFFSETS.end);
  header.set([...MAGIC_BYTES, FORMAT_VERSION, CONTAINER_KINDS.indexOf(kind)]);
  header.set(crypto.getRandomBytes(OFFSETS.keyCheck - OFFSETS.salt), OFFSETS.salt);
  const key = await deriveKey(crypto, header, code);
  header.set(await calculateKeyCheck(crypto, key), OFFSETS.keyCheck);
  header.set(await calculateChecksum(crypto, header), OFFSETS.checksum);
  return { header, key };
}

export type LockedContainer = { crypto: CryptoProvider; source: ByteSource; header: Uint8Array };

export type Container = LockedContainer & { code: TransferCode; key: Uint8Array };

/** Checks everything that needs no code. Throws a `TransferError`. */
export async function openContainer(
  crypto: CryptoProvider,
  source: ByteSource,
  expectedKind: ContainerKind,
): Promise<LockedContainer> {
  const header = await source.readBytes(0, OFFSETS.end);
  if (!areBytesEqual(header.slice(0, OFFSETS.version), MAGIC_BYTES))
    throw new TransferError('foreignFile', 'The source does not start with the magic bytes');
  const version = header[OFFSETS.version] ?? 0;
  if (version > FORMAT_VERSION)
    throw new TransferError('newerFormat', `Format version ${version} is above ${FORMAT_VERSION}`);
  if (header.length < OFFSETS.end)
    throw new TransferError('truncated', `The header has ${header.length} of ${OFFSETS.end} bytes`);
  if (!areBytesEqual(header.slice(OFFSETS.checksum), await calculateChecksum(crypto, header)))
    throw new TransferError('altered', 'The header does not match its checksum');
  if (header[OFFSETS.kind] !== CONTAINER_KINDS.indexOf(expectedKind))
    throw new TransferError('wrongKind', `Kind ${header[OFFSETS.kind]} is not "${expectedKind}"`);
  if (source.sizeBytes > MAX_FILE_BYTES)
    throw new TransferError('tooLarge', `sizeBytes ${source.sizeBytes} exceeds ${MAX_FILE_BYTES}`);
  return { crypto, source, header };
}

/** Returns `null` when the container was sealed under none of `codes`. */
export async function unlockContainer(
  container: LockedContainer,
  codes: TransferCode[],
): Promise<Container | null> {
  const { crypto, header } = container;
  const expectedKeyCheck = header.slice(OFFSETS.keyCheck, OFFSETS.checksum);
  for (const code of codes) {
    const key = await deriveKey(crypto, header, code);
    if (areBytesEqual(await calculateKeyCheck(crypto, key), expectedKeyCheck))
      return { ...container, code, key };
  }
  return null;
}
