import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import type { TextLine } from '../../domain/ocr/text-line';

export type CaptureRequest<Value> = {
  instruction: string;
  /** The viewfinder's width divided by its height. */
  aspectRatio: number;
  /** Gets the lines of each photo so far, in order. `null` tells the user that nothing was found. */
  parsePhotos(photos: TextLine[][]): Value | null;
  /** While this returns `true`, the user can add an overlapping photo or finish. Omit it for a single photo. */
  needsAnotherPhoto?(value: Value): boolean;
  /** Called once, after the camera was told to close. It is not called when the user leaves without a value. */
  onCaptured(value: Value): void;
};

// A route parameter cannot carry callbacks.
let pendingRequest: CaptureRequest<unknown> | null = null;

/** Opens the camera above the current screen, which stays mounted and keeps its state. */
export function openTextCapture<Value>(request: CaptureRequest<Value>): void {
  pendingRequest = request;
  Keyboard.dismiss();
  router.navigate('/capture-text');
}

export function getCaptureRequest(): CaptureRequest<unknown> | null {
  return pendingRequest;
}

export function clearCaptureRequest(request: CaptureRequest<unknown> | null): void {
  if (pendingRequest === request) pendingRequest = null;
}
