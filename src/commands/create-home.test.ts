import { createTestHome } from '../../tests/support/test-database';
import { findActiveHome } from '../storage/queries/homes';
import { createHome } from './create-home';

test('a new home becomes the active one', async () => {
  const home = await createTestHome();
  const { result: homeId } = home.run(createHome, { name: 'Yazlık' });
  expect(findActiveHome(home.connection)).toEqual({ id: homeId, name: 'Yazlık' });
});

test('undo makes the previous home active again', async () => {
  const home = await createTestHome();
  home.undo(home.run(createHome, { name: 'Yazlık' }));
  expect(findActiveHome(home.connection).id).toBe(home.homeId);
});
