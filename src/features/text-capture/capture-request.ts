import type { TextLine } from '../../domain/ocr/text-line';
import { createRequestRoute } from '../../ui/create-request-route';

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

const captureRoute = createRequestRoute<CaptureRequest<unknown>>('/capture-text');

/** Opens the camera above the current screen, which stays mounted and keeps its state. */
export function openTextCapture<Value>(request: CaptureRequest<Value>): void {
  captureRoute.openRoute(request);
}

export const useCaptureRequest = captureRoute.useRequest;
