/** Of two middle values it takes the lower, so that the result is one of `values`. Returns `null` without values. */
export function getLowerMedian(values: number[]): number | null {
  const sortedValues = [...values].sort((left, right) => left - right);
  return sortedValues[Math.floor((sortedValues.length - 1) / 2)] ?? null;
}
