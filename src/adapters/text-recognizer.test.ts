import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { recognizeText } from 'expo-mlkit-ocr';
import { Platform } from 'react-native';
import { textRecognizer } from './text-recognizer';

jest.mock('expo-mlkit-ocr', () => ({ recognizeText: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const recognizeTextMock = recognizeText as jest.Mock;

function createPhoto(name = 'photo.jpg'): File {
  const file = new File(Paths.cache, name);
  file.create();
  return file;
}

beforeEach(() => {
  const image = { saveAsync: async () => createPhoto('upright.jpg'), release: jest.fn() };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue({
    renderAsync: async () => image,
    release: jest.fn(),
  });
  recognizeTextMock.mockResolvedValue({ blocks: [] });
});

test('the lines of all blocks are returned, without empty boxes', async () => {
  const boundingBox = { x: 1, y: 2, width: 3, height: 4 };
  recognizeTextMock.mockResolvedValue({
    blocks: [{ lines: [{ text: 'TOPLAM', boundingBox }] }, { lines: [{ text: '*12,50', boundingBox: {} }] }],
  });
  expect(await textRecognizer.recognizeText(createPhoto())).toEqual([
    { text: 'TOPLAM', boundingBox },
    { text: '*12,50' },
  ]);
});

test('only iOS recognizes an upright copy', async () => {
  await textRecognizer.recognizeText(createPhoto());
  const expectedName = Platform.OS === 'ios' ? 'upright.jpg' : 'photo.jpg';
  expect(recognizeText).toHaveBeenLastCalledWith(new File(Paths.cache, expectedName).uri);
});

test('no image remains after a success', async () => {
  await textRecognizer.recognizeText(createPhoto());
  expect(Paths.cache.list()).toEqual([]);
});

test('no image remains after a failure', async () => {
  recognizeTextMock.mockRejectedValue(new Error('RECOGNITION_FAILED'));
  await expect(textRecognizer.recognizeText(createPhoto())).rejects.toThrow('RECOGNITION_FAILED');
  expect(Paths.cache.list()).toEqual([]);
});
