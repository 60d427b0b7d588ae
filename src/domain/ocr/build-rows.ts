import { sumBy } from '../collections/sum';
import { compareCodeUnits } from '../text/compare-text';
import { estimateSlopes } from './estimate-slopes';
import {
  areSideBySide,
  compareTopToBottom,
  type LinePair,
  listNeighbors,
  measureMisalignment,
  type PositionedLine,
  positionLine,
} from './positioned-line';
import type { TextLine } from './text-line';

/** In text heights. */
const MAX_ROW_MISALIGNMENT = 0.6;
const MAX_LINES_PER_ROW = 16;

/** The lines of one printed row, from left to right. */
export type TextRow = TextLine[];

function listPairsByLine(sortedLines: PositionedLine[]): LinePair[][] {
  return sortedLines.map((first, index) =>
    listNeighbors(sortedLines, index)
      .filter((second) => areSideBySide(first, second))
      .map((second) => ({ first, second })),
  );
}

function canMergeRows(firstRow: PositionedLine[], secondRow: PositionedLine[]): boolean {
  return (
    firstRow.length + secondRow.length <= MAX_LINES_PER_ROW &&
    firstRow.every((first) => secondRow.every((second) => areSideBySide(first, second)))
  );
}

/** Merges the best aligned pairs first, so that a line between two rows joins the nearer one. */
function mergePairs(sortedLines: PositionedLine[], pairsByLine: LinePair[][], slopes: number[]) {
  const alignedPairs = slopes
    .flatMap((slope, index) =>
      (pairsByLine[index] ?? []).map((pair) => ({ pair, misalignment: measureMisalignment(pair, slope) })),
    )
    .filter(({ misalignment }) => misalignment <= MAX_ROW_MISALIGNMENT)
    .sort((first, second) => first.misalignment - second.misalignment);

  const rowByLine = new Map(sortedLines.map((line) => [line, [line]]));
  for (const { pair } of alignedPairs) {
    const firstRow = rowByLine.get(pair.first) ?? [];
    const secondRow = rowByLine.get(pair.second) ?? [];
    if (!canMergeRows(firstRow, secondRow)) continue;
    const mergedRow = [...firstRow, ...secondRow].sort((first, second) => first.centerX - second.centerX);
    for (const line of mergedRow) rowByLine.set(line, mergedRow);
  }
  return rowByLine;
}

function buildPositionedRows(sortedLines: PositionedLine[]): TextRow[] {
  const pairsByLine = listPairsByLine(sortedLines);
  const slopes = estimateSlopes(sortedLines, pairsByLine);
  const rowByLine = mergePairs(sortedLines, pairsByLine, slopes);

  const middleX = sumBy(sortedLines, (line) => line.centerX) / sortedLines.length;
  return sortedLines
    .flatMap((line, index) => {
      const row = rowByLine.get(line);
      if (row?.[0] !== line) return [];
      return [{ row, middleY: line.centerY + (slopes[index] ?? 0) * (middleX - line.centerX) }];
    })
    .sort((first, second) => first.middleY - second.middleY)
    .map(({ row }) => row.map(({ line }) => line));
}

/**
 * Groups recognized lines into the printed rows, from top to bottom, whatever the order of `lines`.
 * A line without a usable box is a row of its own, without a box, at the end. When most lines lack one, as in
 * pasted text or a sideways photo, every line is such a row and the order of `lines` is kept.
 */
export function buildRows(lines: readonly TextLine[]): TextRow[] {
  const nonBlankLines = lines.filter((line) => line.text.trim() !== '');
  const positionedLines = nonBlankLines.flatMap((line) => positionLine(line) ?? []);
  if (positionedLines.length * 2 <= nonBlankLines.length) return nonBlankLines.map(({ text }) => [{ text }]);

  const remainingTexts = nonBlankLines.filter((line) => !positionLine(line)).map((line) => line.text);
  return [
    ...buildPositionedRows(positionedLines.sort(compareTopToBottom)),
    ...remainingTexts.sort(compareCodeUnits).map((text) => [{ text }]),
  ];
}
