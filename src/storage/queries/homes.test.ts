import { addTestHome, createTestDatabase, createTestHome } from '../../../tests/support/test-database';
import { homes } from '../schema/homes';
import { deleteRow } from '../write-rows';
import { findActiveHome, listHomes } from './homes';

test('a new database has no active home', async () => {
  expect(findActiveHome(await createTestDatabase())).toBeNull();
});

test('homes are listed oldest first', async () => {
  const { connection } = await createTestHome();
  addTestHome(connection, { name: 'Bağ evi' });
  expect(listHomes(connection).map(({ name }) => name)).toEqual(['Ev', 'Bağ evi']);
});

test('the oldest home becomes active when the active one is deleted', async () => {
  const home = await createTestHome();
  const activeHome = addTestHome(home.connection, { name: 'Yazlık' });
  home.run((context) => deleteRow(context, homes, activeHome.homeId));
  expect(findActiveHome(home.connection).id).toBe(home.homeId);
});
