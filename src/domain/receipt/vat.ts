/** Türkiye's VAT rates. 8 and 18 became 10 and 20 in July 2023. */
const VAT_PERCENTS = [1, 8, 10, 18, 20];
/** Some registers round the VAT of each item. */
const MAX_ACCUMULATED_ROUNDING_KURUS = 5;

function calculateIncludedVatKurus(grossKurus: number, vatPercent: number): number {
  return (grossKurus * vatPercent) / (100 + vatPercent);
}

export function isPossibleVat(vatKurus: number, grossKurus: number): boolean {
  const maxVatKurus = calculateIncludedVatKurus(grossKurus, Math.max(...VAT_PERCENTS));
  return vatKurus >= 0 && vatKurus <= maxVatKurus + MAX_ACCUMULATED_ROUNDING_KURUS;
}

export function isVatOfSingleRate(vatKurus: number, grossKurus: number): boolean {
  return VAT_PERCENTS.some(
    (percent) => Math.abs(calculateIncludedVatKurus(grossKurus, percent) - vatKurus) <= 1,
  );
}
