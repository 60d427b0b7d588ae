import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { fileStorage } from './file-storage';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const metadata = { name: 'yedek.kiler', mimeType: 'application/octet-stream' };

function createCacheFile(directoryName: string): File {
  const file = new File(Paths.cache, directoryName, 'file');
  file.create({ intermediates: true, overwrite: true });
  file.write(Uint8Array.of(1, 2, 3, 4));
  return file;
}

async function pickFile({ uri } = createCacheFile('DocumentPicker')) {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name: 'yedek.kiler', lastModified: 0 }] });
  return (await fileStorage.pickFile())!;
}

test('writeExport concatenates the chunks', async () => {
  const { uri } = await fileStorage.writeExport(metadata, (writeChunk) => {
    writeChunk(Uint8Array.of(1, 2));
    writeChunk(Uint8Array.of(3));
  });
  expect([...new File(uri).bytesSync()]).toEqual([1, 2, 3]);
});

test('writeExport does not change an earlier export with the same name', async () => {
  const { uri } = await fileStorage.writeExport(metadata, (writeChunk) => writeChunk(Uint8Array.of(1)));
  await fileStorage.writeExport(metadata, (writeChunk) => writeChunk(Uint8Array.of(2)));
  expect([...new File(uri).bytesSync()]).toEqual([1]);
});

test('writeExport leaves no file after a failure', async () => {
  fileStorage.deleteTemporaryFiles();
  await expect(
    fileStorage.writeExport(metadata, () => Promise.reject(new Error('disk is full'))),
  ).rejects.toThrow('disk is full');
  const directories = new Directory(Paths.cache, 'Exports').list() as Directory[];
  expect(directories.map((directory) => directory.list())).toEqual([[]]);
});

test('pickFile returns null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await fileStorage.pickFile()).toBeNull();
});

test('a picked file has its name and size', async () => {
  expect(await pickFile()).toMatchObject({ name: 'yedek.kiler', sizeBytes: 4 });
});

test.each([
  [1, 2, [2, 3]],
  [3, 5, [4]],
  [4, 1, []],
])('readBytes(%i, %i) returns %j', async (offset, byteCount, expected) => {
  const pickedFile = await pickFile();
  expect([...(await pickedFile.readBytes(offset, byteCount))]).toEqual(expected);
});

test('closing a picked file deletes the copy', async () => {
  const copy = createCacheFile('DocumentPicker');
  (await pickFile(copy)).close();
  expect(copy.exists).toBe(false);
});

test.each(['Exports', 'Camera', 'ImageManipulator', 'DocumentPicker'])(
  'deleteTemporaryFiles clears %s',
  (directoryName) => {
    const file = createCacheFile(directoryName);
    fileStorage.deleteTemporaryFiles();
    expect(file.exists).toBe(false);
  },
);
