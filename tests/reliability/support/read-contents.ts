import { listHomes } from '../../../src/storage/queries/homes';
import { listPantry } from '../../../src/storage/queries/pantry';
import type { TestHome } from '../../support/test-database';
import { readUserTables } from '../../support/transfer';

/** Returns what a frozen fixture must still hold: the stored rows, and the pantries that follow from them. */
export function readContents(home: TestHome) {
  const { connection, today } = home;
  const pantries = listHomes(connection).map(({ id, name }) => ({
    homeName: name,
    items: listPantry(connection, { homeId: id, today }).map(({ product, remainingMilli, expiry }) => ({
      name: product.name,
      remainingMilli,
      expiry,
    })),
  }));
  return { pantries, tables: readUserTables(home) };
}
