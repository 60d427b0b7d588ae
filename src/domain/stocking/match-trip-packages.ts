import type { LocalDate } from '../calendar/local-date';
import { sumBy } from '../collections/sum';
import { convertQuantity, type Quantity } from '../quantity/quantity';
import type { Expiry } from '../stock/expiry';
import { createSimilarityCheck } from './create-similarity-check';
import type { StockingProduct, StockingSource } from './stocking-draft';

type TripProduct = Pick<
  StockingProduct,
  'id' | 'name' | 'brand' | 'barcode' | 'genericFoodId' | 'packageSize' | 'gramsPerPiece'
>;

/** A package that was already stocked from the same shopping trip. */
export type TripPackage = {
  id: string;
  product: TripProduct;
  size: Quantity;
  remainingMilli: number;
  expiry: Expiry | null;
  priceKurus: number | null;
  purchasedOn: LocalDate;
  /** The sources that have reported this package. */
  sources: StockingSource[];
};

export type TripMatch = {
  stock: TripPackage;
  /** Whether a new package replaces `stock`, because the new report is the more exact one. */
  isReplaced: boolean;
  /** How many of the reported packages `stock` stands for. */
  packageCount: number;
  /** What `stock` holds beyond them, as when one of `3 litre süt` is scanned. */
  surplusMilli: number;
};

type ReportedPackages = { product: TripProduct; size: Quantity; packageCount: number };

function canBeReportedBy(source: StockingSource, { sources, remainingMilli }: TripPackage): boolean {
  if (sources.includes(source)) return false;
  if (source === 'receipt') return true;
  // A scan removes the list items that it fulfils, so an item that is still listed is another purchase.
  return remainingMilli > 0 && (source === 'manual' || sources.includes('receipt'));
}

function isSameProduct(left: TripProduct, right: TripProduct): boolean {
  return left.id === right.id;
}

/** A barcode is more exact than a receipt, and a receipt's amount than the list's, if it converts to the stocked unit. */
function shouldReplace(
  stock: TripPackage,
  { product, size }: ReportedPackages,
  source: StockingSource,
): boolean {
  if (stock.remainingMilli !== stock.size.amountMilli || stock.sources.includes('manual')) return false;
  if (source === 'manual') return product.barcode !== null;
  const isConvertible = convertQuantity(size, stock.size.unit, product.gramsPerPiece) !== null;
  return source === 'receipt' && isSameProduct(product, stock.product) && isConvertible;
}

/** A stated total can be several packages. A scanned size, or the catalogue's default, is one. */
function countCoveredPackages(stock: TripPackage, size: Quantity): number {
  const { barcode, packageSize } = stock.product;
  const isOnePackage = barcode !== null || stock.size.amountMilli === packageSize?.amountMilli;
  if (isOnePackage || stock.size.unit !== size.unit) return 1;
  return Math.max(Math.round(stock.size.amountMilli / size.amountMilli), 1);
}

export function countMatchedPackages(matches: TripMatch[]): number {
  return sumBy(matches, (match) => match.packageCount);
}

/** Returns, for each of `reports`, the packages of the trip that are the same purchase. Each is used once. */
export function matchTripPackages(
  reports: ReportedPackages[],
  tripPackages: TripPackage[],
  source: StockingSource,
): TripMatch[][] {
  const unmatchedPackages = new Set(tripPackages.filter((stock) => canBeReportedBy(source, stock)));
  const tripProducts = [...new Set(tripPackages.map((stock) => stock.product))];
  const results = reports.map((report) => ({ ...report, matches: [] as TripMatch[] }));

  for (const isMatch of [isSameProduct, createSimilarityCheck()]) {
    for (const { matches, ...report } of results) {
      const { product, size, packageCount } = report;
      let unmatchedCount = packageCount - countMatchedPackages(matches);
      if (unmatchedCount === 0) continue;
      const matchingProducts = tripProducts.filter((tripProduct) => isMatch(product, tripProduct));
      if (matchingProducts.length === 0) continue;

      for (const stock of unmatchedPackages) {
        if (unmatchedCount === 0) break;
        if (!matchingProducts.includes(stock.product)) continue;

        const coveredCount = countCoveredPackages(stock, size);
        // A receipt lists the whole purchase, and a scan can be a part of it.
        const hasSurplus = source === 'manual' && coveredCount > unmatchedCount;
        matches.push({
          stock,
          isReplaced: shouldReplace(stock, report, source),
          packageCount: Math.min(coveredCount, unmatchedCount),
          surplusMilli: hasSurplus ? stock.size.amountMilli - unmatchedCount * size.amountMilli : 0,
        });
        unmatchedPackages.delete(stock);
        unmatchedCount = packageCount - countMatchedPackages(matches);
      }
    }
  }
  return results.map(({ matches }) => matches);
}
