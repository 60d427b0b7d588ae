/** expo-camera reports a motionless barcode every 500 ms, so a longer interval means that no barcode was in view. */
const MIN_EMPTY_VIEW_MS = 600;
/** A shorter absence is a blurred or covered barcode of the same package. */
const MIN_ABSENCE_MS = 1200;
const CAMERA_START_MS = 1000;

/** Turns the camera's frames into one count for each time that a package is shown. */
export function createFrameFilter() {
  const countedBarcodes = new Map<string, { seenAtMs: number }>();
  let previousFrame: { barcode: string; timeMs: number } | null = null;
  let viewEmptyUntilMs = -Infinity;

  /** Returns whether the frame counts. `timeMs` is the frame's time. */
  function acceptFrame(barcode: string, timeMs: number): boolean {
    // The absolute difference covers a clock that was set back.
    const intervalMs = previousFrame ? Math.abs(timeMs - previousFrame.timeMs) : Infinity;
    // A misread can have a valid check digit, and rarely repeats.
    const isRepeated = previousFrame?.barcode === barcode && intervalMs < MIN_ABSENCE_MS;
    if (intervalMs >= MIN_EMPTY_VIEW_MS) viewEmptyUntilMs = timeMs;
    previousFrame = { barcode, timeMs };

    const counted = countedBarcodes.get(barcode);
    // Android reports one barcode of a frame, so a barcode can be in view while another is reported.
    if (counted && viewEmptyUntilMs > counted.seenAtMs && timeMs - counted.seenAtMs >= MIN_ABSENCE_MS) {
      countedBarcodes.delete(barcode);
    }

    const isCounted = countedBarcodes.has(barcode);
    if (isCounted || isRepeated) countedBarcodes.set(barcode, { seenAtMs: timeMs });
    return isRepeated && !isCounted;
  }

  /** Call when the camera restarts at `timeMs`: the user may still be holding the last package. */
  function resumeFrames(timeMs: number): void {
    const counted = previousFrame && countedBarcodes.get(previousFrame.barcode);
    if (counted) counted.seenAtMs = timeMs + CAMERA_START_MS;
  }

  return { acceptFrame, resumeFrames };
}
