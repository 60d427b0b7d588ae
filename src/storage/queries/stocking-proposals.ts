import { groupBy } from '../../domain/collections/group-by';
import type { Unit } from '../../domain/quantity/quantity';
import { estimateExpiry } from '../../domain/stocking/estimate-expiry';
import { matchTripPackages } from '../../domain/stocking/match-trip-packages';
import { getUsualSize } from '../../domain/stocking/propose-packages';
import type { StockingDraft, StockingSource } from '../../domain/stocking/stocking-draft';
import type { StockingProposal } from '../../domain/stocking/stocking-proposal';
import type { Connection } from '../connection';
import { listDatedPurchases } from './dated-purchases';
import { createProductLoader } from './stocking-products';
import { listTripPackages, type Trip } from './trip-packages';

/** Completes each draft with its product, size, estimated date and the packages of the trip that it repeats. */
export function listProposals(
  connection: Connection,
  { drafts, source, ...trip }: Trip & { drafts: StockingDraft[]; source: StockingSource },
): StockingProposal[] {
  if (drafts.length === 0) return [];
  const loadProduct = createProductLoader(
    connection,
    drafts.map((draft) => draft.product),
  );
  const unitsByProductId = new Map<string, Unit>();
  const reports = drafts.map((draft) => {
    const storedProduct = loadProduct(draft.product);
    const size = draft.size ?? getUsualSize(storedProduct);
    // The first draft of a new product sets the unit to which its other drafts must convert.
    const stockedUnit = storedProduct.stockedUnit ?? unitsByProductId.get(storedProduct.id) ?? null;
    if (draft.packageCount > 0) unitsByProductId.set(storedProduct.id, stockedUnit ?? size.unit);
    const packageCount = draft.isSeparatePurchase ? 0 : draft.packageCount;
    return { draft, product: { ...storedProduct, stockedUnit }, size, packageCount };
  });
  const productIds = reports.map(({ product }) => product.id);
  const purchases = groupBy(
    listDatedPurchases(connection, { homeId: trip.homeId, productIds }),
    (purchase) => purchase.productId,
  );
  const tripMatches = matchTripPackages(reports, listTripPackages(connection, trip, source), source);

  return reports.map(({ draft, product, size }, index) => {
    const purchasedOn = draft.scan?.scannedOn ?? trip.purchasedOn;
    return {
      draft,
      product,
      size,
      purchasedOn,
      estimatedExpiry: estimateExpiry(product, purchases.get(product.id) ?? [], purchasedOn),
      tripMatches: tripMatches[index] ?? [],
    };
  });
}
