import type { LocalDate } from '../calendar/local-date';
import { sumBy } from '../collections/sum';
import { convertQuantity, type Quantity } from '../quantity/quantity';
import type { Expiry } from '../stock/expiry';
import { countMatchedPackages, type TripMatch } from './match-trip-packages';
import type { StockingDraft, StockingProduct } from './stocking-draft';

/** A draft with its open values filled in. The review shows it, and the command stores it. */
export type StockingProposal = {
  draft: StockingDraft;
  product: StockingProduct;
  size: Quantity;
  purchasedOn: LocalDate;
  estimatedExpiry: Expiry | null;
  tripMatches: TripMatch[];
};

export function getProposedExpiry({ draft, estimatedExpiry }: StockingProposal): Expiry | null {
  return draft.expiry ?? (draft.usesEstimate ? estimatedExpiry : null);
}

export function isIncluded({ draft }: StockingProposal): boolean {
  return draft.packageCount > 0;
}

export function countPackages(proposals: StockingProposal[]): number {
  return sumBy(proposals, ({ draft }) => draft.packageCount);
}

/** Whether stocking writes a package of the proposed size. Matched packages that stay keep their own size. */
export function createsPackage({ draft, tripMatches }: StockingProposal): boolean {
  return (
    countMatchedPackages(tripMatches) < draft.packageCount || tripMatches.some(({ isReplaced }) => isReplaced)
  );
}

/** Whether the size is a positive amount in the unit in which the product is stocked. */
export function hasConvertibleSize({ draft, product, size }: StockingProposal): boolean {
  const gramsPerPiece = draft.gramsPerPiece ?? product.gramsPerPiece;
  return (convertQuantity(size, product.stockedUnit ?? size.unit, gramsPerPiece) ?? 0) > 0;
}

export function needsSizeCorrection(proposal: StockingProposal): boolean {
  return createsPackage(proposal) && !hasConvertibleSize(proposal);
}
