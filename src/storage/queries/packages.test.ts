import { stockProduct } from '../../../tests/support/stock-builders';
import { createTestHome } from '../../../tests/support/test-database';
import { deletePackage } from '../../commands/delete-package';
import { findPackage, listActivePackages } from './packages';

let home;
beforeEach(async () => {
  home = await createTestHome();
});

test('active packages are in consumption order', () => {
  const { productId, packageId: undatedId } = stockProduct(home);
  const { packageId: datedId } = stockProduct(home, { expiry: { date: '2027-02-01', kind: 'useBy' } });
  expect(listActivePackages(home.connection, { homeId: home.homeId, productId })).toMatchObject([
    { id: datedId },
    { id: undatedId },
  ]);
});

test('a deleted package is not found', () => {
  const { packageId } = stockProduct(home);
  home.run(deletePackage, { packageId });
  expect(findPackage(home.connection, packageId)).toBeNull();
});
