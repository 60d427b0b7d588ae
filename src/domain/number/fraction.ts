/** An exact non-negative number. Both parts are integers. */
export type Fraction = { numerator: number; denominator: number };

/** Multiplies before dividing, so an integer result is exact: 19,99 × 100 is 1999, not 1998.9999999999998. */
export function scaleFraction({ numerator, denominator }: Fraction, factor: number): number {
  return (numerator * factor) / denominator;
}
