import { compareCodeUnits } from '../text/compare-text';
import type { TextLine } from './text-line';

/** Bounds the pairs per line, which keeps the running time linear. It spans several rows of a wide table. */
const MAX_NEIGHBOR_COUNT = 20;
/** Boxes are padded, so neighbors in a row can overlap by this share of the narrower one. */
const MAX_OVERLAP_RATIO = 0.3;
const MIN_VERTICAL_TEXT_LENGTH = 4;
const MIN_VERTICAL_ASPECT_RATIO = 1.5;

export type PositionedLine = {
  line: TextLine;
  centerX: number;
  centerY: number;
  width: number;
  height: number;
};

/** Two lines that are side by side and so can belong to one row. */
export type LinePair = { first: PositionedLine; second: PositionedLine };

/** Returns `null` when `line` has no valid box or runs vertically. */
export function positionLine(line: TextLine): PositionedLine | null {
  if (!line.boundingBox) return null;
  const { x, y, width, height } = line.boundingBox;
  if (![x, y, width, height].every(Number.isFinite) || width <= 0 || height <= 0) return null;
  if (line.text.length >= MIN_VERTICAL_TEXT_LENGTH && height > width * MIN_VERTICAL_ASPECT_RATIO) return null;
  return { line, centerX: x + width / 2, centerY: y + height / 2, width, height };
}

export function compareTopToBottom(first: PositionedLine, second: PositionedLine): number {
  return (
    first.centerY - second.centerY ||
    first.centerX - second.centerX ||
    compareCodeUnits(first.line.text, second.line.text)
  );
}

export function areSideBySide(first: PositionedLine, second: PositionedLine): boolean {
  const overlap = (first.width + second.width) / 2 - Math.abs(first.centerX - second.centerX);
  return overlap < MAX_OVERLAP_RATIO * Math.min(first.width, second.width);
}

/** Returns the lines that follow `sortedLines[index]` closely enough to share its row or column. */
export function listNeighbors(sortedLines: PositionedLine[], index: number): PositionedLine[] {
  return sortedLines.slice(index + 1, index + 1 + MAX_NEIGHBOR_COUNT);
}

/** Returns the vertical distance between the two lines, in text heights, when rows descend by `slope`. */
export function measureMisalignment({ first, second }: LinePair, slope: number): number {
  const distance = second.centerY - first.centerY - slope * (second.centerX - first.centerX);
  return Math.abs(distance) / Math.min(first.height, second.height);
}
