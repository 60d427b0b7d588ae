const DAILY_INFLATION_FACTOR = 1.0015;
const PRICE_STEP_KURUS = 25;

/** Returns what something that costs `priceKurus` today cost `daysAgo` days ago. */
export function getPastPriceKurus(priceKurus: number, daysAgo: number): number {
  return Math.round(priceKurus / DAILY_INFLATION_FACTOR ** daysAgo / PRICE_STEP_KURUS) * PRICE_STEP_KURUS;
}
