/** expo-camera reports a motionless barcode every 500 ms, so a longer interval means that no barcode was in view. */
const MIN_EMPTY_VIEW_MS = 700;
/** A shorter absence is a blurred or covered barcode of the same package. */
const MIN_ABSENCE_MS = 1200;
const CAMERA_START_MS = 1000;

/** Turns the camera's frames into one count for each time that a package is shown. */
export function createFrameFilter() {
  const countedBarcodes = new Map<string, { seenAtMs: number }>();
  // The latest reports, back to the first repetition. iOS reports each barcode of a frame in turn: A, B, A, B.
  let visibleBarcodes: string[] = [];
  let previousTimeMs = -Infinity;
  let viewEmptyUntilMs = -Infinity;

  /** Returns whether the frame counts. `timeMs` must not decrease between calls. */
  function acceptFrame(barcode: string, timeMs: number): boolean {
    const intervalMs = timeMs - previousTimeMs;
    previousTimeMs = timeMs;
    if (intervalMs >= MIN_EMPTY_VIEW_MS) viewEmptyUntilMs = timeMs;
    if (intervalMs >= MIN_ABSENCE_MS) visibleBarcodes = [];

    // A misread can have a valid check digit, and rarely repeats.
    const isRepeated = visibleBarcodes.includes(barcode);
    visibleBarcodes = [...visibleBarcodes.slice(visibleBarcodes.indexOf(barcode) + 1), barcode];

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
    for (const barcode of visibleBarcodes) {
      const counted = countedBarcodes.get(barcode);
      if (counted) counted.seenAtMs = timeMs + CAMERA_START_MS;
    }
  }

  return { acceptFrame, resumeFrames };
}
