import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { MAX_OCR_LINE_COUNT } from '../../domain/limits';
import type { TextLine } from '../../domain/ocr/text-line';
import type { PhotoCaptureHandle } from '../../services/camera';
import { useServices } from '../../services/services-context';
import { closeScreen } from '../../ui/close-screen';
import type { CaptureRequest } from './capture-request';
import { readPhoto } from './read-photo';

type CaptureStatus = 'idle' | 'reading' | 'failed' | 'nothingFound' | 'tooManyLines';

/** Collects photos for `request`. A photo that ends in a failure is dropped, and the earlier ones are kept. */
export function useCaptureSession<Value>(request: CaptureRequest<Value>) {
  const { haptics, textRecognizer } = useServices();
  const navigation = useNavigation();
  const [status, setStatus] = useState<CaptureStatus>('idle');
  const [progress, setProgress] = useState<{ photos: TextLine[][]; value: Value } | null>(null);
  // State would update too late for a double tap.
  const isReading = useRef(false);

  function finishCapture(value: Value): void {
    // The user may have closed the camera during recognition.
    if (!navigation.isFocused()) return;
    closeScreen();
    request.onCaptured(value);
  }

  function addPhoto(lines: TextLine[]): CaptureStatus {
    const photos = [...(progress?.photos ?? []), lines];
    if (photos.flat().length > MAX_OCR_LINE_COUNT) return 'tooManyLines';
    const value = lines.length > 0 ? request.parsePhotos(photos) : null;
    if (value === null) return 'nothingFound';

    haptics.playFeedback('success');
    if (request.needsAnotherPhoto?.(value)) setProgress({ photos, value });
    else finishCapture(value);
    return 'idle';
  }

  async function takePhoto(photoCapture: PhotoCaptureHandle | null): Promise<void> {
    if (!photoCapture || isReading.current) return;
    isReading.current = true;
    setStatus('reading');
    const lines = await readPhoto(photoCapture, textRecognizer);
    isReading.current = false;
    setStatus(lines ? addPhoto(lines) : 'failed');
  }

  return { status, progress, takePhoto, finishCapture };
}
