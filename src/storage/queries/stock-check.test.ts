import { consumeStock, stockProduct } from '../../../tests/support/stock-builders';
import { createTestHome, type TestHome } from '../../../tests/support/test-database';
import { checkStock } from '../../commands/check-stock';
import { listCheckCandidates, listOpenQuestions } from './stock-check';

let home: TestHome;

beforeEach(async () => {
  home = await createTestHome();
});

const listCandidatesOnDay = (dayCount: number) =>
  listCheckCandidates(home.connection, home.afterDays(dayCount));

test('products that have probably run out or expired come before a staple', () => {
  const salt = stockProduct(home, { name: 'Tuz' });
  const ayran = stockProduct(home, { name: 'Ayran', expiry: { date: '2027-01-16', kind: 'useBy' } });
  const milk = stockProduct(home);
  for (const dayCount of [0, 1])
    consumeStock(home.afterDays(dayCount), milk.productId, { amountMilli: 250_000 });

  expect(listCandidatesOnDay(10)).toEqual([
    { productId: milk.productId, isDoubtful: true },
    { productId: ayran.productId, isDoubtful: true },
    { productId: salt.productId, isDoubtful: false },
  ]);
});

test('a product that was just logged is not asked about', () => {
  consumeStock(home.afterDays(9), stockProduct(home).productId, { amountMilli: 1000 });
  expect(listCandidatesOnDay(10)).toEqual([]);
});

test('a new purchase does not hide the older packages', () => {
  stockProduct(home);
  stockProduct(home.afterDays(40));
  expect(listCandidatesOnDay(40)).toMatchObject([{ isDoubtful: true }]);
});

test('a confirmed product is not asked about for a week', () => {
  const { productId, packageIds } = stockProduct(home);
  home.afterDays(10).run(checkStock, { homeId: home.homeId, productId, packageIds, answer: 'unchanged' });
  expect([16, 17].map((dayCount) => listCandidatesOnDay(dayCount).length)).toEqual([0, 1]);
});

test('a check has at most 10 products', () => {
  for (let index = 0; index < 11; index += 1) stockProduct(home, { name: `Deneme ${index}` });
  expect(listCandidatesOnDay(10)).toHaveLength(10);
});

test('packages past their use-by date get their own question', () => {
  const expired = stockProduct(home, { expiry: { date: '2027-01-07', kind: 'useBy' } });
  const fresh = stockProduct(home, { packageCount: 2 });
  const questions = listOpenQuestions(home.connection, {
    homeId: home.homeId,
    productIds: [fresh.productId],
    startDate: home.today,
  });
  expect(questions.map(({ packages }) => packages.map(({ id }) => id))).toEqual([
    expired.packageIds,
    fresh.packageIds,
  ]);
});
