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
}
