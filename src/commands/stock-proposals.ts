import {
  getPackagePriceKurus,
  type StockingDraft,
  type StockingSource,
} from '../domain/stocking/stocking-draft';
import {
  countPackages,
  getProposedExpiry,
  isIncluded,
  type StockingProposal,
} from '../domain/stocking/stocking-proposal';
import { getReceiptAliasId } from '../storage/queries/product-aliases';
import { listScanBatch } from '../storage/queries/scan-batch';
import { productAliases } from '../storage/schema/stocking';
import { areValuesEqual, excludeFromUndo, upsertRow } from '../storage/write-rows';
import { addTripPackages } from './add-trip-packages';
import type { CommandContext } from './command';
import { ensureProduct } from './ensure-product';
import { saveReceipt, type SaveReceiptInput } from './expenses';
import { removeShoppingItems } from './remove-shopping-items';
import { removeScanDrafts } from './scan-batch';

type StockingInput = {
  homeId: string;
  source: StockingSource;
  proposals: StockingProposal[];
};

/** Stocks the proposals that are not skipped. It throws when one needs a size correction. */
export function stockProposals(context: CommandContext, { homeId, source, proposals }: StockingInput): void {
  for (const proposal of proposals.filter(isIncluded)) {
    const { draft, size, purchasedOn, tripMatches } = proposal;
    const { product, packageCount, receiptLine } = draft;
    addTripPackages(context, {
      homeId,
      source,
      product,
      correction: { gramsPerPiece: draft.gramsPerPiece ?? undefined },
      size,
      purchasedOn,
      packageCount,
      expiry: getProposedExpiry(proposal),
      priceKurus: receiptLine && getPackagePriceKurus(receiptLine, size),
      receiptLine,
      tripMatches,
    });
  }
}

/** Stocks and empties the stored batch, with a scan that is not on the screen yet. Returns its package count. */
export function stockScanBatch(context: CommandContext, { homeId }: { homeId: string }): number {
  const proposals = listScanBatch(context.transaction, { homeId, today: context.today });
  stockProposals(context, { homeId, source: 'manual', proposals });
  removeScanDrafts(context, { draftIds: proposals.map(({ draft }) => draft.id) });
  return countPackages(proposals);
}

/** Each draft has the id of a list item. The item is removed even when the user chose another product for it. */
export function stockListItems(context: CommandContext, input: StockingInput): void {
  removeShoppingItems(context, { itemIds: input.proposals.filter(isIncluded).map(({ draft }) => draft.id) });
  stockProposals(context, input);
}

function saveReceiptLineCorrection(
  context: CommandContext,
  draft: StockingDraft,
  initialDraft?: StockingDraft,
): void {
  const isSizeCorrected = !areValuesEqual(draft.size, initialDraft?.size);
  const isCorrected = isSizeCorrected || !areValuesEqual(draft.product, initialDraft?.product);
  if (!draft.receiptLine || !isCorrected) return;

  upsertRow(context, productAliases, getReceiptAliasId(draft.receiptLine.name), {
    productId: ensureProduct(excludeFromUndo(context), draft.product),
    // The amount of loose goods differs with each purchase.
    size: isSizeCorrected && draft.receiptLine.looseAmount === null ? draft.size : undefined,
  });
}

/** Records the expense and stocks its items. Their prices become package prices and no further expense. */
export function stockReceipt(
  context: CommandContext,
  input: { receipt: SaveReceiptInput; proposals: StockingProposal[]; initialDrafts: StockingDraft[] },
): void {
  const { receipt, proposals, initialDrafts } = input;
  saveReceipt(context, receipt);
  stockProposals(context, { homeId: receipt.homeId, source: 'receipt', proposals });
  for (const { draft } of proposals.filter(isIncluded)) {
    saveReceiptLineCorrection(
      context,
      draft,
      initialDrafts.find(({ id }) => id === draft.id),
    );
  }
}
