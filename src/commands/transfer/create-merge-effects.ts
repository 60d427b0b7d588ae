import { processInBatches } from '../../domain/transfer/process-in-batches';
import { type ReportProgress, scaleProgress } from '../../domain/transfer/progress';
import { updateCalculatedNutriScore } from '../../storage/projection/calculated-nutri-score';
import {
  addStockChange,
  groupStockChanges,
  type StockChange,
} from '../../storage/projection/list-stock-changes';
import { rebuildStockProjectionsInSteps } from '../../storage/projection/rebuild-stock-projection';
import { updateStockProjection } from '../../storage/projection/update-stock-projection';
import { listHomes } from '../../storage/queries/homes';
import { homes } from '../../storage/schema/homes';
import { productCorrections, products } from '../../storage/schema/products';
import { packages, stockEvents } from '../../storage/schema/stock';
import { separateUnitConflicts } from '../../storage/transfer/separate-unit-conflicts';
import { synchronizeUnitVariants } from '../../storage/transfer/unit-variants';
import type { RowChange } from '../../storage/write-rows';
import type { CommandContext } from '../command';
import { reconcileAllHomes } from '../reconcile-automatic-items';

const PRODUCTS_PER_STEP = 10;

/** Collects what merged rows affect, without keeping the rows, and then updates everything derived from them. */
export function createMergeEffects(context: CommandContext) {
  const { transaction } = context;
  const changedProductIds = new Set<string>();
  const stockProductIds = new Set<string>();
  const stockChanges = new Map<string, StockChange>();
  /** Homes that are new, or in which a row moved to another product: an incremental update cannot follow that. */
  const rebuiltHomeIds = new Set<string>();

  function recordChange(change: RowChange): void {
    const { table, row, previousValues } = change;
    if (table === homes && !previousValues.id) rebuiltHomeIds.add(row.id);
    if (table === products || table === productCorrections) changedProductIds.add(row.id);
    if (table !== packages && table !== stockEvents) return;

    const previousProductId = previousValues.productId ?? row.productId;
    stockProductIds.add(String(row.productId)).add(String(previousProductId));
    if (previousProductId !== row.productId) rebuiltHomeIds.add(String(row.homeId));
    addStockChange(stockChanges, change);
  }

  async function applyEffects(reportProgress: ReportProgress): Promise<void> {
    // A product belongs to all homes, so a merged unit also concerns those that are not shared.
    const allHomes = listHomes(transaction);
    await processInBatches(
      [...new Set([...changedProductIds, ...stockProductIds])],
      PRODUCTS_PER_STEP,
      scaleProgress(reportProgress, 0, 0.1),
      (batch) => {
        for (const home of allHomes) separateUnitConflicts({ ...context, recordChange }, home.id, batch);
      },
    );
    synchronizeUnitVariants({ ...context, recordChange }, [...changedProductIds]);

    await processInBatches(
      [...changedProductIds],
      PRODUCTS_PER_STEP,
      scaleProgress(reportProgress, 0.1, 0.3),
      (batch) => {
        for (const productId of batch) updateCalculatedNutriScore(context, productId);
      },
    );

    await rebuildStockProjectionsInSteps(
      transaction,
      [...rebuiltHomeIds],
      scaleProgress(reportProgress, 0.3, 0.8),
    );
    const remainingChanges = [...stockChanges.values()].filter(({ homeId }) => !rebuiltHomeIds.has(homeId));
    await processInBatches(
      remainingChanges,
      PRODUCTS_PER_STEP,
      scaleProgress(reportProgress, 0.8, 1),
      (batch) => {
        for (const change of groupStockChanges(batch)) updateStockProjection(transaction, change);
      },
    );
    reconcileAllHomes(context);
  }

  return { recordChange, applyEffects };
}
