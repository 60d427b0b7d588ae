import { base32nopad, hex } from '@scure/base';
import { concatenateBytes } from './bytes';
import { parseTransferCode, type TransferCode } from './transfer-code';

// Frames use only the characters of QR's alphanumeric mode, which every scanner returns unchanged.

export const FRAME_DURATION_MS = 200;

const FRAME_BYTE_COUNT = 400;
const MAX_TRANSFER_DURATION_MS = 30_000;
/** A camera misses some frames and reads them in the next loop. */
const EXPECTED_LOOP_COUNT = 2;

export const MAX_QR_TRANSFER_BYTES =
  (MAX_TRANSFER_DURATION_MS / FRAME_DURATION_MS / EXPECTED_LOOP_COUNT) * FRAME_BYTE_COUNT;

const PAIRING_FRAME_PATTERN = /^AK:P:([0-9A-Z]{26})(?::(.+))?$/;
const DATA_FRAME_PATTERN = /^AK:D:([0-9A-F]{8}):(\d{1,3}):(\d{1,3}):([A-Z2-7]+)$/;

/** `dataFrame` is `null` when the home is too large for QR frames. */
export type PairingFrame = { code: TransferCode; dataFrame: string | null };

type DataFrame = { transferId: string; index: number; frameCount: number; bytes: Uint8Array };

/** Every frame carries `code`, so that a camera cannot read all of `dataFrames` and miss it. */
export function createPairingFrames(dataFrames: string[], code: TransferCode): string[] {
  const prefix = `AK:P:${code}`;
  return dataFrames.length === 0 ? [prefix] : dataFrames.map((dataFrame) => `${prefix}:${dataFrame}`);
}

export function parsePairingFrame(text: string): PairingFrame | null {
  const [, codeText = '', dataFrame = null] = PAIRING_FRAME_PATTERN.exec(text) ?? [];
  const code = parseTransferCode(codeText);
  return code === null ? null : { code, dataFrame };
}

export function createDataFrames(containerBytes: Uint8Array): string[] {
  // A container ends in an authentication tag, which is random enough to tell transfers apart.
  const transferId = hex.encode(containerBytes.slice(-4)).toUpperCase();
  const frameCount = Math.ceil(containerBytes.length / FRAME_BYTE_COUNT);
  return Array.from({ length: frameCount }, (_, index) => {
    const bytes = containerBytes.slice(index * FRAME_BYTE_COUNT, (index + 1) * FRAME_BYTE_COUNT);
    return `AK:D:${transferId}:${index}:${frameCount}:${base32nopad.encode(bytes)}`;
  });
}

function parseDataFrame(text: string): DataFrame | null {
  const [, transferId, index, frameCount, payload] = DATA_FRAME_PATTERN.exec(text) ?? [];
  if (!transferId || !payload || Number(index) >= Number(frameCount)) return null;
  try {
    return {
      transferId,
      index: Number(index),
      frameCount: Number(frameCount),
      bytes: base32nopad.decode(payload),
    };
  } catch {
    return null;
  }
}

export type FrameProgress = {
  receivedCount: number;
  frameCount: number;
  /** `null` until every frame has been read. */
  containerBytes: Uint8Array | null;
};

/**
 * Returns a function that takes scanned texts in any order. It returns `null` for a repeated frame and for any
 * other QR code, and starts over at a frame of another transfer.
 */
export function createFrameCollector(): (text: string) => FrameProgress | null {
  let frames: DataFrame[] = [];
  return (text) => {
    const frame = parseDataFrame(parsePairingFrame(text)?.dataFrame ?? text);
    if (!frame) return null;
    const { transferId, frameCount } = frame;
    frames = frames.filter((other) => other.transferId === transferId && other.frameCount === frameCount);
    if (frames.some(({ index }) => index === frame.index)) return null;

    frames = [...frames, frame].sort((left, right) => left.index - right.index);
    const containerBytes =
      frames.length === frameCount ? concatenateBytes(frames.map(({ bytes }) => bytes)) : null;
    return { receivedCount: frames.length, frameCount, containerBytes };
  };
}
