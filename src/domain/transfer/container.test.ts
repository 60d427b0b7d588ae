import { crypto, readChunks, sealChunks, type SealedBytes } from '../../../tests/support/transfer';
import { collectBytes, concatenateBytes, createByteSource, decodeUint32, encodeUint32 } from './bytes';
import { createChunkWriter } from './container-chunks';
import { createHeader, MAX_FILE_BYTES, openContainer, unlockContainer } from './container-header';
import { createTransferCode } from './transfer-code';

const CHUNKS = [{ name: 'Süt' }, { name: 'Çay' }];
const HEADER_BYTE_COUNT = 36;
const code = createTransferCode(crypto);

let sealed: SealedBytes;

beforeAll(async () => {
  sealed = await sealChunks('home', code, CHUNKS);
});

function getFailure(bytes: Uint8Array): Promise<string | null> {
  return readChunks({ ...sealed, bytes }).then(
    () => null,
    (error) => error.failure,
  );
}

/** Returns the header, the two chunks and the end. */
function splitContainer({ bytes }: SealedBytes): Uint8Array[] {
  const parts = [bytes.slice(0, HEADER_BYTE_COUNT)];
  for (let offset = HEADER_BYTE_COUNT; offset < bytes.length; offset += parts.at(-1)!.length)
    parts.push(bytes.slice(offset, offset + 4 + decodeUint32(bytes.slice(offset))));
  return parts;
}

test('returns the chunks that were written', async () => {
  expect(await readChunks(sealed)).toEqual(CHUNKS);
});

test('stays locked under another code', async () => {
  const container = await openContainer(crypto, createByteSource(sealed.bytes), 'home');
  expect(await unlockContainer(container, [createTransferCode(crypto)])).toBeNull();
});

test('reports a cut at any offset after the magic bytes', async () => {
  for (let length = 6; length < sealed.bytes.length; length += 1)
    expect(await getFailure(sealed.bytes.slice(0, length))).toBe('truncated');
});

test('reports a changed bit at any offset after the version', async () => {
  for (let offset = 7; offset < sealed.bytes.length; offset += 1)
    expect(await getFailure(sealed.bytes.with(offset, sealed.bytes[offset]! ^ 1))).toMatch(
      /altered|truncated/,
    );
});

test.each([
  ['swapped', [0, 2, 1, 3]],
  ['removed', [0, 1, 3]],
  ['repeated', [0, 1, 1, 2, 3]],
  ['appended', [0, 1, 2, 3, 2]],
])('reports %s chunks', async (_, partIndexes) => {
  const parts = splitContainer(sealed);
  expect(await getFailure(concatenateBytes(partIndexes.map((index) => parts[index]!)))).toBe('altered');
});

test('reports a chunk from another container under the same code', async () => {
  const otherParts = splitContainer(await sealChunks('home', code, CHUNKS));
  expect(await getFailure(concatenateBytes(splitContainer(sealed).with(1, otherParts[1]!)))).toBe('altered');
});

test.each(['', '%PDF-1.7 a document of another application'])('reports the foreign file %j', async (text) => {
  expect(await getFailure(new TextEncoder().encode(text))).toBe('foreignFile');
});

test('reports a newer format version', async () => {
  expect(await getFailure(sealed.bytes.with(6, 2))).toBe('newerFormat');
});

test('reports a backup that is opened as a home', async () => {
  expect(await getFailure((await sealChunks('backup', code, CHUNKS)).bytes)).toBe('wrongKind');
});

test('refuses a file past the size limit', async () => {
  const source = { ...createByteSource(sealed.bytes), sizeBytes: MAX_FILE_BYTES + 1 };
  await expect(openContainer(crypto, source, 'home')).rejects.toMatchObject({ failure: 'tooLarge' });
});

test('refuses a chunk that would unpack past the limit', async () => {
  const { header, key } = await createHeader(crypto, 'home', code);
  const additionalData = concatenateBytes([header, encodeUint32(0)]);
  const chunk = await crypto.sealBytes(encodeUint32(600_000_000), { key, additionalData });
  expect(await getFailure(concatenateBytes([header, encodeUint32(chunk.length), chunk]))).toBe('tooLarge');
});

test('does not write a chunk that it would refuse', async () => {
  await expect(sealChunks('backup', code, [{ text: 'a'.repeat(17_000_000) }])).rejects.toMatchObject({
    failure: 'tooLarge',
  });
});

test('does not write past maxSizeBytes', async () => {
  const writing = collectBytes(async (writeBytes) =>
    (await createChunkWriter('home', { crypto, code, writeBytes, maxSizeBytes: 50 })).writeEnd(),
  );
  await expect(writing).rejects.toMatchObject({ failure: 'tooLarge' });
});
