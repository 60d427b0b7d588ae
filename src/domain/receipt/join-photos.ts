import type { ReceiptRow } from './read-rows';

/** More rows than this are not legible in one photo. The limit keeps the running time linear. */
const MAX_OVERLAP_ROW_COUNT = 100;
const MIN_ROW_SIMILARITY = 0.7;
/** The edge of a photo cuts through this many rows when it is tilted, and they are then illegible. */
const EDGE_ROW_COUNT = 2;
const MISMATCH_PENALTY = 0.4;
const MAX_OVERLAPS_PER_JOIN = 4;
const MAX_ALTERNATIVE_COUNT = 40;

/** The upper photo is used up to `upperEndIndex`, exclusive, and the lower one from `lowerStartIndex`. */
type Join = { upperEndIndex: number; lowerStartIndex: number };

/** Row `index` of the lower photo is row `offset + index` of the upper one, for each of `matchedIndexes`. */
type Overlap = { offset: number; matchedIndexes: number[]; score: number };

function listBigrams({ foldedText }: ReceiptRow): Set<string> {
  const text = foldedText
    .replace(/[^a-z\d]/g, '')
    .replace(/[1l]/g, 'i')
    .replaceAll('0', 'o');
  return new Set(Array.from({ length: text.length - 1 }, (_, index) => text.slice(index, index + 2)));
}

/** Returns the Dice coefficient, from 0 to 1. */
function measureSimilarity(first: Set<string>, second: Set<string>): number {
  let sharedCount = 0;
  for (const bigram of first) if (second.has(bigram)) sharedCount += 1;
  return (2 * sharedCount) / Math.max(1, first.size + second.size);
}

function scoreOverlap(upperRows: Set<string>[], lowerRows: Set<string>[], offset: number): Overlap {
  const overlap: Overlap = { offset, matchedIndexes: [], score: 0 };
  for (const [index, lowerRow] of lowerRows.slice(0, upperRows.length - offset).entries()) {
    const similarity = measureSimilarity(upperRows[offset + index] ?? new Set(), lowerRow);
    const isAtEdge = index < EDGE_ROW_COUNT || offset + index >= upperRows.length - EDGE_ROW_COUNT;
    if (similarity >= MIN_ROW_SIMILARITY) {
      overlap.matchedIndexes.push(index);
      overlap.score += similarity ** 2;
    } else if (!isAtEdge) {
      overlap.score -= MISMATCH_PENALTY;
    }
  }
  return overlap;
}

/** Returns the possible joins of two consecutive photos, the most likely first. */
function listJoins(upperRows: Set<string>[], lowerRows: Set<string>[]): Join[] {
  const offsetCount = Math.min(upperRows.length + EDGE_ROW_COUNT, MAX_OVERLAP_ROW_COUNT);
  const overlaps = Array.from({ length: offsetCount }, (_, index) =>
    scoreOverlap(upperRows, lowerRows, upperRows.length - 1 - index),
  )
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_OVERLAPS_PER_JOIN);

  const joins = overlaps.flatMap(({ offset, matchedIndexes }): Join[] => {
    const isLowerInsideUpper = offset + lowerRows.length < upperRows.length - EDGE_ROW_COUNT;
    if (isLowerInsideUpper) return [{ upperEndIndex: upperRows.length, lowerStartIndex: lowerRows.length }];
    // The middle is furthest from both edges. The ends serve when one photo misread a row of the overlap.
    const middleIndex = matchedIndexes[Math.floor(matchedIndexes.length / 2)] ?? 0;
    const indexes = new Set([middleIndex, Math.min(...matchedIndexes), Math.max(...matchedIndexes) + 1]);
    return [...indexes].map((index) => ({ upperEndIndex: offset + index, lowerStartIndex: index }));
  });
  return [...joins, { upperEndIndex: upperRows.length, lowerStartIndex: 0 }];
}

/** Returns the rows of the whole receipt for the most likely joins, then for alternatives that differ in one join. */
export function listJoinedRows(rowsByPhoto: ReceiptRow[][]): ReceiptRow[][] {
  const photos = rowsByPhoto.filter((rows) => rows.length > 0);
  const bigramsByPhoto = photos.map((rows) => rows.map(listBigrams));
  const joinsByPair = bigramsByPhoto
    .slice(1)
    .map((lowerRows, index) => listJoins(bigramsByPhoto[index] ?? [], lowerRows));

  const likeliestJoins = joinsByPair.map(([join]) => join);
  const alternatives = joinsByPair
    .flatMap((joins, pairIndex) => joins.slice(1).map((join, rank) => ({ join, pairIndex, rank })))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map(({ join, pairIndex }) => likeliestJoins.map((other, index) => (index === pairIndex ? join : other)));

  return [likeliestJoins, ...alternatives].map((joins) =>
    photos.flatMap((rows, index) =>
      rows.slice(joins[index - 1]?.lowerStartIndex, joins[index]?.upperEndIndex),
    ),
  );
}
