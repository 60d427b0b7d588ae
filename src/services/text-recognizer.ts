import type { TextLine } from '../domain/ocr/text-line';
import type { Photo } from './camera';

export interface TextRecognizer {
  /**
   * Reads `photo` on the device and deletes it, also when it rejects.
   * The lines are in no particular order, and may lack Turkish diacritics.
   */
  recognizeText(photo: Photo): Promise<TextLine[]>;
}
