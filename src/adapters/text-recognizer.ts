import { File } from 'expo-file-system';
import type { TextLine as RecognizedLine } from 'expo-mlkit-ocr';
import { Platform } from 'react-native';
import type { TextLine } from '../domain/ocr/text-line';
import type { TextRecognizer } from '../services/text-recognizer';
import { deleteCacheEntry } from './delete-cache-entry';
import { loadImageModule, loadOcrModule } from './lazy-modules';

async function saveUprightCopy(photoUri: string): Promise<string> {
  const { ImageManipulator, SaveFormat } = loadImageModule();
  const context = ImageManipulator.manipulate(photoUri);
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })).uri;
  } finally {
    image.release();
    context.release();
  }
}

function createTextLine({ text, boundingBox }: RecognizedLine): TextLine {
  // Android returns `{}` for a line without a box.
  return Number.isFinite(boundingBox.height) ? { text, boundingBox } : { text };
}

export const textRecognizer: TextRecognizer = {
  async recognizeText(photo) {
    let uprightUri = photo.uri;
    try {
      // iOS stores the rotation as a tag, which the library ignores when it scales the boxes.
      if (Platform.OS === 'ios') uprightUri = await saveUprightCopy(photo.uri);
      const { blocks } = await loadOcrModule().recognizeText(uprightUri);
      return blocks.flatMap((block) => block.lines.map(createTextLine));
    } finally {
      deleteCacheEntry(new File(photo.uri));
      deleteCacheEntry(new File(uprightUri));
    }
  },
};
