import { checkShoppingItem } from '../../src/commands/check-shopping-item';
import { reconcileAllHomes } from '../../src/commands/reconcile-automatic-items';
import { listItems } from '../support/shopping-builders';
import { stockProduct } from '../support/stock-builders';
import { createTestHome } from '../support/test-database';
import { joinHome, sendFile } from '../support/transfer';

test('a check survives a merge with a phone that listed the same automatic item later', async () => {
  const home = await createTestHome();
  stockProduct(home, { expiry: { date: '2027-01-12', kind: 'useBy' } });
  const secondPhone = (await joinHome(home)).afterDays(2);
  const firstPhone = home.afterDays(1);
  firstPhone.run(reconcileAllHomes, undefined);
  firstPhone.run(checkShoppingItem, { itemId: listItems(firstPhone)[0]!.id, isChecked: true });
  secondPhone.run(reconcileAllHomes, undefined);

  await sendFile(firstPhone, secondPhone);

  expect(listItems(secondPhone)).toMatchObject([{ automaticReason: 'expiring', isChecked: true }]);
});
