import { getLocalDate } from '../domain/calendar/local-date';
import type { Connection } from '../storage/connection';
import { loadDeviceClock } from '../storage/device-clock';
import { listStockChanges } from '../storage/projection/list-stock-changes';
import { updateStockProjection } from '../storage/projection/update-stock-projection';
import { productCorrections, products } from '../storage/schema/products';
import { synchronizeUnitVariants } from '../storage/transfer/unit-variants';
import type { RowChange } from '../storage/write-rows';
import type { Command, CommandContext } from './command';
import { updateShoppingLists } from './update-shopping-lists';

function listChangedProductIds(changes: RowChange[]): string[] {
  return changes
    .filter(({ table }) => table === products || table === productCorrections)
    .map(({ row }) => row.id);
}

/**
 * Runs `command` in one transaction, together with what follows from its changes: unit variants,
 * balances and shopping lists. Pass the returned `changes` to the command `undoChanges` to undo it.
 */
export function runCommand<Input, Result>(
  connection: Connection,
  now: Date,
  command: Command<Input, Result>,
  input: Input,
): { result: Result; changes: RowChange[] } {
  return connection.transaction(() => {
    // SQLite's transaction covers the whole connection, for which statements are already prepared.
    const transaction = connection;
    const changes: RowChange[] = [];
    const { createTimestamp, saveClock } = loadDeviceClock(transaction, now);
    const context: CommandContext = {
      transaction,
      now,
      today: getLocalDate(now),
      createTimestamp,
      recordChange: (change) => changes.push(change),
    };

    const result = command(context, input);
    synchronizeUnitVariants(context, listChangedProductIds(changes));
    for (const stockChange of listStockChanges(changes)) updateStockProjection(transaction, stockChange);
    updateShoppingLists(context, [...changes]);
    saveClock();
    return { result, changes };
  });
}
