import type { Expiry } from '../domain/stock/expiry';
import {
  countMatchedPackages,
  type TripMatch,
  type TripPackage,
} from '../domain/stocking/match-trip-packages';
import {
  getPackagePriceKurus,
  type ReceiptLine,
  type StockingSource,
} from '../domain/stocking/stocking-draft';
import { packages } from '../storage/schema/stock';
import { packageSources } from '../storage/schema/stocking';
import { deleteRow, excludeFromUndo, getRow, updateRow, upsertRow } from '../storage/write-rows';
import { addPackages, type AddPackagesInput } from './add-packages';
import type { CommandContext } from './command';
import { queueContribution } from './contribution-queue';
import { correctProduct } from './correct-product';
import { ensureProduct } from './ensure-product';

type AddTripPackagesInput = AddPackagesInput & {
  source: StockingSource;
  /** The part of `packageCount` that another source has already stocked. */
  tripMatches: TripMatch[];
  receiptLine?: ReceiptLine | null;
};

function isPrinted(expiry: Expiry | null): boolean {
  return expiry !== null && expiry.kind !== 'estimated';
}

/** An estimate never replaces a printed date. */
function chooseExpiry(preferred: Expiry | null, fallback: Expiry | null): Expiry | null {
  return [preferred, fallback].find(isPrinted) ?? preferred ?? fallback;
}

/** Like `addPackages`, except that each of `tripMatches` is completed or replaced and not stocked again. */
export function addTripPackages(
  context: CommandContext,
  { source, tripMatches, receiptLine, correction = {}, isContributed, ...input }: AddTripPackagesInput,
): void {
  function saveSources(packageId: string, sources: StockingSource[]): void {
    upsertRow(context, packageSources, packageId, {
      homeId: input.homeId,
      sources,
      reportedOn: context.today,
    });
  }

  function replacePackage({ stock, packageCount, surplusMilli }: TripMatch): void {
    const surplusKurus = Math.round(((stock.priceKurus ?? 0) * surplusMilli) / stock.size.amountMilli);
    const { packageIds } = addPackages(context, {
      ...input,
      packageCount,
      expiry: chooseExpiry(input.expiry, stock.expiry),
      priceKurus:
        input.priceKurus ??
        (stock.priceKurus && Math.round((stock.priceKurus - surplusKurus) / packageCount)),
    });
    const { placement, opening, freezing, thawing } = getRow(context.transaction, packages, stock.id);
    for (const packageId of packageIds) {
      updateRow(context, packages, packageId, { placement, opening, freezing, thawing });
      saveSources(packageId, [...stock.sources, source]);
    }

    if (surplusMilli === 0) deleteRow(context, packages, stock.id);
    else
      updateRow(context, packages, stock.id, {
        initialMilli: surplusMilli,
        priceKurus: stock.priceKurus && surplusKurus,
      });
  }

  function completePackage(stock: TripPackage): void {
    const priceKurus = receiptLine ? getPackagePriceKurus(receiptLine, stock.size) : input.priceKurus;
    updateRow(context, packages, stock.id, {
      expiry: isPrinted(input.expiry) ? input.expiry : stock.expiry,
      priceKurus: stock.priceKurus ?? priceKurus,
    });
    saveSources(stock.id, [...stock.sources, source]);
  }

  // Undo keeps the product and its correction, because later packages may depend on them.
  const productId = ensureProduct(excludeFromUndo(context), input.product);
  correctProduct(excludeFromUndo(context), { productId, correction });

  const packageCount = input.packageCount - countMatchedPackages(tripMatches);
  if (packageCount > 0) {
    const { packageIds } = addPackages(context, {
      ...input,
      product: { kind: 'stored', productId },
      packageCount,
    });
    if (source !== 'manual') for (const packageId of packageIds) saveSources(packageId, [source]);
  }
  for (const match of tripMatches) {
    if (match.isReplaced) replacePackage(match);
    else completePackage(match.stock);
  }
  if (isContributed) queueContribution(context, productId);
}
