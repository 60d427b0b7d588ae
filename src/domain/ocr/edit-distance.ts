/** Returns the Levenshtein distance. It takes quadratic time, so callers bound the lengths. */
export function calculateEditDistance(first: string, second: string): number {
  let previousRow = Array.from({ length: second.length + 1 }, (_, index) => index);
  for (let firstIndex = 0; firstIndex < first.length; firstIndex += 1) {
    const row = [firstIndex + 1];
    for (let secondIndex = 0; secondIndex < second.length; secondIndex += 1) {
      const substitutionCost = first[firstIndex] === second[secondIndex] ? 0 : 1;
      row.push(
        Math.min(
          (previousRow[secondIndex] ?? 0) + substitutionCost,
          (previousRow[secondIndex + 1] ?? 0) + 1,
          (row[secondIndex] ?? 0) + 1,
        ),
      );
    }
    previousRow = row;
  }
  return previousRow[second.length] ?? 0;
}

/** Each character that `second` lacks needs an edit, so the count is a lower bound of the distance. */
function countMissingCharacters(first: string, second: string): number {
  let missingCount = 0;
  for (const character of first) if (!second.includes(character)) missingCount += 1;
  return missingCount;
}

/** The two bounds reject most pairs without the quadratic calculation. */
export function isWithinEditDistance(first: string, second: string, maxDistance: number): boolean {
  return (
    Math.abs(first.length - second.length) <= maxDistance &&
    countMissingCharacters(first, second) <= maxDistance &&
    calculateEditDistance(first, second) <= maxDistance
  );
}
