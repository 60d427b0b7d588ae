import type { LocalDate } from '../calendar/local-date';
import { sumNumbers } from '../collections/sum';
import { MILLI_PER_UNIT, type Quantity, type Unit } from '../quantity/quantity';

/** What one package cost. */
export type PurchasePrice = { date: LocalDate; priceKurus: number; size: Quantity };

/** A sum that leaves out `unknownCount` parts without a price. */
export type PartialTotal = { knownKurus: number; unknownCount: number };

const REFERENCE_AMOUNTS: Record<Unit, number> = { g: 1000, ml: 1000, pcs: 1 };

/** `amountMilli` is in the unit of the package. */
export function calculateCostKurus({ priceKurus, size }: PurchasePrice, amountMilli: number): number {
  return Math.round((priceKurus * amountMilli) / size.amountMilli);
}

/** Per kilogram, litre or piece. It is rounded, so it is for display and is never stored. */
export function calculateUnitPriceKurus(price: PurchasePrice): number {
  return calculateCostKurus(price, REFERENCE_AMOUNTS[price.size.unit] * MILLI_PER_UNIT);
}

export function sumKnownCosts(costsKurus: (number | null)[]): PartialTotal {
  const knownCostsKurus = costsKurus.filter((costKurus) => costKurus !== null);
  return {
    knownKurus: sumNumbers(knownCostsKurus),
    unknownCount: costsKurus.length - knownCostsKurus.length,
  };
}

/** Returns the change of the unit price as a fraction, so a smaller package at the same price is an increase. */
export function calculatePriceChange(earlier: PurchasePrice, later: PurchasePrice): number {
  return (later.priceKurus / earlier.priceKurus) * (earlier.size.amountMilli / later.size.amountMilli) - 1;
}
