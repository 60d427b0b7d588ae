import { createDataFrames, createFrameCollector, createPairingFrames, parsePairingFrame } from './qr-frames';

const bytes = Uint8Array.from({ length: 1000 }, (_, index) => index % 251);
const [firstFrame, secondFrame, thirdFrame] = createDataFrames(bytes);

test('frames use only the characters of the alphanumeric mode', () => {
  expect(firstFrame).toMatch(/^[0-9A-Z $%*+./:-]+$/);
});

test('frames are joined in any order', () => {
  const results = [thirdFrame, firstFrame, secondFrame].map(createFrameCollector());
  expect(results.map((result) => result.containerBytes)).toEqual([null, null, bytes]);
});

test.each([firstFrame, 'https://example.com', 'AK:D:00000000:3:3:AA', 'AK:D:00000000:0:3:A'])(
  'a repeated or foreign code leaves the progress as it is (%#)',
  (text) => {
    const results = [firstFrame, text, secondFrame].map(createFrameCollector());
    expect(results.map((result) => result?.receivedCount)).toEqual([1, undefined, 2]);
  },
);

test('a frame of another transfer starts over', () => {
  const [otherFrame] = createDataFrames(bytes.toReversed());
  const results = [firstFrame, secondFrame, otherFrame].map(createFrameCollector());
  expect(results.at(-1)).toEqual({ receivedCount: 1, frameCount: 3, containerBytes: null });
});

describe('an invitation', () => {
  const code = '0123456789ABCDEFGHJKMNPQRS';
  const frames = createPairingFrames(createDataFrames(bytes), code);

  test('has the code in every frame', () => {
    expect(frames.map((frame) => parsePairingFrame(frame)?.code)).toEqual([code, code, code]);
  });

  test('carries the container', () => {
    expect(frames.map(createFrameCollector()).at(-1)?.containerBytes).toEqual(bytes);
  });
});
