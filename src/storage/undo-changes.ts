import { updateCalculatedNutriScore } from './projection/calculated-nutri-score';
import { productCorrections } from './schema/products';
import { areValuesEqual, findRow, type RowChange, updateRow, type WriteContext } from './write-rows';

/** Restores the fields in `changes` with new writes. A field that has changed again since keeps its value. */
export function undoChanges(context: WriteContext, changes: RowChange[]): void {
  for (const { table, row, previousValues } of changes.toReversed()) {
    const currentRow = findRow(context.transaction, table, row.id);
    // The row is absent when its home was deleted.
    if (!currentRow) continue;

    const restorableEntries = Object.entries(previousValues).filter(([field]) =>
      areValuesEqual(currentRow[field], row[field]),
    );
    updateRow(context, table, row.id, Object.fromEntries(restorableEntries));
  }
  // The record can have been refreshed since the correction, so the restored grade can be stale.
  for (const { table, row } of changes) {
    if (table === productCorrections) updateCalculatedNutriScore(context, row.id);
  }
}
