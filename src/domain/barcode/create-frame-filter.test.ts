import { createFrameFilter } from './create-frame-filter';

/** `null` is a frame without a barcode, which the camera does not report. */
function listCounted(frames: (string | null)[], intervalMs = 100): (string | null)[] {
  const { acceptFrame } = createFrameFilter();
  return frames.filter((barcode, index) => barcode !== null && acceptFrame(barcode, index * intervalMs));
}

function repeatFrame(barcode: string | null, frameCount: number): (string | null)[] {
  return Array.from({ length: frameCount }, () => barcode);
}

test('only the code that repeats is accepted, once', () => {
  expect(listCounted(['8991389730867', '981409130867', '8991389730867', '8991389730867'])).toEqual([
    '8991389730867',
  ]);
});

test.each([30, 100, 520])('a code held in view counts once at %i ms between frames', (intervalMs) => {
  expect(listCounted(repeatFrame('A', 200), intervalMs)).toEqual(['A']);
});

test('a code that is shown again counts again', () => {
  expect(listCounted(['A', 'A', ...repeatFrame(null, 15), 'A', 'A'])).toEqual(['A', 'A']);
});

test('a code that is blurred for less than a second counts once', () => {
  expect(listCounted(['A', 'A', ...repeatFrame(null, 8), 'A', 'A'])).toEqual(['A']);
});

test('two codes in view count once each when both are reported for every frame, as on iOS', () => {
  expect(listCounted(['A', 'B', 'A', 'B', 'B', 'A', 'A', 'B'])).toEqual(['A', 'B']);
});

test('a misread that recurs a few frames later is not counted', () => {
  expect(listCounted(['A', 'X', 'A', 'A', 'X', 'A'])).toEqual(['A']);
});

test('two codes in view count once each when only one is reported at a time, as on Android', () => {
  const cycle = [...repeatFrame('A', 30), ...repeatFrame('B', 30)];
  expect(listCounted([...cycle, ...cycle, ...cycle])).toEqual(['A', 'B']);
});

test('the same misread seconds apart is no repetition', () => {
  expect(listCounted(['A', ...repeatFrame(null, 30), 'A'])).toEqual([]);
});

test('a code that is still in view when the camera restarts does not count again', () => {
  const { acceptFrame, resumeFrames } = createFrameFilter();
  acceptFrame('A', 0);
  acceptFrame('A', 100);

  resumeFrames(20_000);

  expect([acceptFrame('A', 21_000), acceptFrame('A', 21_100)]).toEqual([false, false]);
});
