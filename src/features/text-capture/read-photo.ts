import type { TextLine } from '../../domain/ocr/text-line';
import type { PhotoCaptureHandle } from '../../services/camera';
import type { TextRecognizer } from '../../services/text-recognizer';

const TIMEOUT_MS = 20_000;

/** Takes a photo and resolves to its lines, or to `null` after a failure or a timeout. */
export function readPhoto(
  photoCapture: PhotoCaptureHandle,
  textRecognizer: TextRecognizer,
): Promise<TextLine[] | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), TIMEOUT_MS);
    // A photo that arrives after the timeout still goes to the recognizer, which deletes it.
    void photoCapture
      .takePhoto()
      .then((photo) => textRecognizer.recognizeText(photo))
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
