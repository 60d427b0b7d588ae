import { type LinePair, listNeighbors, measureMisalignment, type PositionedLine } from './positioned-line';

const SLOPE_STEP = 0.01;
const MAX_SLOPE_STEP_COUNT = 20;
/** From about -11° to 11°. */
const CANDIDATE_SLOPES = Array.from(
  { length: 2 * MAX_SLOPE_STEP_COUNT + 1 },
  (_, index) => (index - MAX_SLOPE_STEP_COUNT) * SLOPE_STEP,
);

// An exactly aligned pair scores 1, and the penalties are in the same unit.
const MAX_SCORED_MISALIGNMENT = 0.45;
const SLOPE_CHANGE_PENALTY = 0.4;
const MARGIN_DEVIATION_PENALTY = 0.5;

type SlopePath = { slope: number; score: number; previous: SlopePath | undefined };

/** Estimates the rotation of the photo from left edges that are nearly above one another. */
function estimateMarginSlope(sortedLines: PositionedLine[]): number {
  const slopes = sortedLines.flatMap((upper, index) =>
    listNeighbors(sortedLines, index).flatMap((lower) => {
      const distanceX = upper.centerX - upper.width / 2 - (lower.centerX - lower.width / 2);
      const distanceY = lower.centerY - upper.centerY;
      return Math.abs(distanceX) < distanceY * SLOPE_STEP * MAX_SLOPE_STEP_COUNT
        ? [distanceX / distanceY]
        : [];
    }),
  );
  return slopes.sort((first, second) => first - second)[Math.floor(slopes.length / 2)] ?? 0;
}

/** Returns the range of indexes into `CANDIDATE_SLOPES` outside which `pair` scores nothing. It can be empty. */
function getScoredRange({ first, second }: LinePair): { firstIndex: number; lastIndex: number } {
  const distanceX = second.centerX - first.centerX;
  const slope = (second.centerY - first.centerY) / distanceX;
  const tolerance = (MAX_SCORED_MISALIGNMENT * Math.min(first.height, second.height)) / Math.abs(distanceX);
  return {
    firstIndex: Math.max(0, Math.floor((slope - tolerance) / SLOPE_STEP) + MAX_SLOPE_STEP_COUNT),
    lastIndex: Math.min(
      CANDIDATE_SLOPES.length - 1,
      Math.ceil((slope + tolerance) / SLOPE_STEP) + MAX_SLOPE_STEP_COUNT,
    ),
  };
}

/** Returns how well each of `CANDIDATE_SLOPES` aligns `pairs`. */
function scoreAlignments(pairs: LinePair[]): number[] {
  const scores = new Array<number>(CANDIDATE_SLOPES.length).fill(0);
  for (const pair of pairs) {
    const { firstIndex, lastIndex } = getScoredRange(pair);
    for (let index = firstIndex; index <= lastIndex; index += 1) {
      const misalignment = measureMisalignment(pair, CANDIDATE_SLOPES[index] ?? 0);
      scores[index] = (scores[index] ?? 0) + Math.max(0, 1 - (misalignment / MAX_SCORED_MISALIGNMENT) ** 2);
    }
  }
  return scores;
}

/** Continues the best of `paths` that ends at most one step from `CANDIDATE_SLOPES[slopeIndex]`. */
function extendBestPath(paths: SlopePath[], slopeIndex: number, slope: number, lineScore: number): SlopePath {
  let previous = paths[slopeIndex];
  let score = previous?.score ?? 0;
  for (let step = -1; step <= 1; step += 2) {
    const path = paths[slopeIndex + step];
    if (path && path.score - SLOPE_CHANGE_PENALTY > score) {
      previous = path;
      score = path.score - SLOPE_CHANGE_PENALTY;
    }
  }
  return { slope, score: score + lineScore, previous };
}

/**
 * Returns the slope of the printed row at each of `sortedLines`. Paper curls, so the slope can drift down the
 * photo: the Viterbi algorithm finds the sequence that aligns the most pairs with the least drift.
 * In an evenly spaced table, a slope that is off by one whole row aligns almost as many pairs as the true one.
 * The slope of the left margin decides between them.
 */
export function estimateSlopes(sortedLines: PositionedLine[], pairsByLine: LinePair[][]): number[] {
  const marginSlope = estimateMarginSlope(sortedLines);
  let paths: SlopePath[] = [];
  for (const pairs of pairsByLine) {
    const alignmentScores = scoreAlignments(pairs);
    paths = CANDIDATE_SLOPES.map((slope, slopeIndex) => {
      const lineScore =
        (alignmentScores[slopeIndex] ?? 0) - MARGIN_DEVIATION_PENALTY * Math.abs(slope - marginSlope);
      return extendBestPath(paths, slopeIndex, slope, lineScore);
    });
  }

  const slopes: number[] = [];
  const [bestPath] = paths.sort((first, second) => second.score - first.score);
  for (let path = bestPath; path; path = path.previous) slopes.push(path.slope);
  return slopes.reverse();
}
