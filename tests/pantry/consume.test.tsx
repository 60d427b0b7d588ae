import { screen } from '@testing-library/react-native';
import { foodLogEntries } from '../../src/storage/schema/food-log';
import { shoppingItems } from '../../src/storage/schema/shopping-items';
import { stockEvents } from '../../src/storage/schema/stock';
import { queryControls } from '../support/controls';
import { consumeStock, listRemainingAmounts, listRows, stockProduct } from '../support/stock-builders';
import { createTestApp, getProductUrl, launchApp, restartApp } from '../support/test-app';
import { advanceTime, pressButton, pressControl, typeText } from '../support/user-actions';

/** Opens Product Detail of a milk with one litre for each of `useByDates`. */
async function openMilk(...useByDates: string[]) {
  const { services, home } = await createTestApp();
  const [{ productId }] = useByDates.map((date) => stockProduct(home, { expiry: { date, kind: 'useBy' } }));
  await launchApp(services, getProductUrl(productId));
  return { services, home, productId, listAmounts: () => listRemainingAmounts(home, productId) };
}

async function chooseOutcome(name: string) {
  await pressButton('Ben yedim: değiştir');
  await pressButton(new RegExp(`^${name},`));
}

test('consumption draws from the package with the earliest date', async () => {
  const { listAmounts } = await openMilk('2027-02-01', '2027-01-15');

  await pressButton('200 ml tüket');

  expect(listAmounts()).toEqual([800_000, 1_000_000]);
});

test('consumption draws from a chosen package', async () => {
  const { listAmounts } = await openMilk('2027-02-01', '2027-01-15');

  await pressButton(/SKT 1 Şub/);
  await pressButton('Bu paketten tüket');
  await typeText('Miktar', '0,25 L');
  await pressButton('Tüket');

  expect(listAmounts()).toEqual([1_000_000, 750_000]);
});

test.each([
  ['Ben yedim', '200 ml tüket', 'consumed', 1],
  ['Evde kullanıldı', '200 ml tüket', 'consumed', 0],
  ['Atıldı', '200 ml çöpe at', 'discarded', 0],
])(
  '"%s" records its event and food log entries',
  async (outcome, button, expectedKind, expectedEntryCount) => {
    const { home } = await openMilk('2027-02-01');

    await chooseOutcome(outcome);
    await pressButton(button);

    expect(listRows(home, stockEvents)).toMatchObject([{ kind: expectedKind }]);
    expect(listRows(home, foodLogEntries)).toHaveLength(expectedEntryCount);
  },
);

test('household use is remembered for the product', async () => {
  const { services, productId } = await openMilk('2027-02-01');
  await chooseOutcome('Evde kullanıldı');
  await pressButton('200 ml tüket');

  await restartApp(services, getProductUrl(productId));

  expect(screen.getByRole('button', { name: 'Evde kullanıldı: değiştir' })).toBeVisible();
});

test('consuming everything writes the automatic list item', async () => {
  const { home } = await openMilk('2027-02-01', '2027-01-15');

  await pressControl('radio', 'Hepsi');
  await pressButton('2 L tüket');

  expect(listRows(home, shoppingItems)).toMatchObject([{ name: 'Süt', automaticReason: 'usedUp' }]);
});

test('undo after finishing restores the stock and removes the log entry and the list item', async () => {
  const { home, listAmounts } = await openMilk('2027-02-01');
  await pressControl('radio', 'Hepsi');
  await pressButton('1 L tüket');

  await pressButton('Geri al');

  expect(listAmounts()).toEqual([1_000_000]);
  expect([...listRows(home, foodLogEntries), ...listRows(home, shoppingItems)]).toEqual([]);
});

test.each([
  ['Vazgeç', [1_000_000, 1_000_000]],
  ['Paketi çöpe at', [1_000_000]],
  ['Tarihi geçmemiş paketten tüket', [1_000_000, 800_000]],
  ['Yine de tüket', [800_000, 1_000_000]],
])('a package past its use-by date asks first: "%s" leaves %j', async (answer, expectedAmounts) => {
  const { listAmounts } = await openMilk('2027-01-07', '2027-02-01');

  await pressButton('200 ml tüket');
  await pressButton(answer);

  expect(listAmounts()).toEqual(expectedAmounts);
});

test('the button on a pantry row asks for the amount the first time', async () => {
  const { services, home } = await createTestApp();
  stockProduct(home);
  await launchApp(services);

  await pressButton('Süt: tüket');

  expect(screen.getByLabelText('Miktar')).toBeVisible();
});

test('the button on a pantry row consumes the usual amount afterwards', async () => {
  const { services, home } = await createTestApp();
  consumeStock(home, stockProduct(home).productId, { amountMilli: 150_000 });
  await launchApp(services);

  await pressButton('Süt: tüket');

  expect(screen.getByRole('button', { name: /^Süt, 700 ml/ })).toBeVisible();
});

test.each([
  [0, 800_000],
  [400, 600_000],
])('a second tap after a pause of %d ms leaves %d thousandths', async (pauseMs, expectedMilli) => {
  const { listAmounts } = await openMilk('2027-02-01');

  await pressButton('200 ml tüket');
  await advanceTime(pauseMs);
  await pressButton('200 ml tüket');

  expect(listAmounts()).toEqual([expectedMilli]);
});

test('a double tap on the button of a pantry row consumes once', async () => {
  const { services, home } = await createTestApp();
  const { productId } = stockProduct(home);
  consumeStock(home, productId, { amountMilli: 150_000 });
  await launchApp(services);

  await pressButton('Süt: tüket');
  await pressButton('Süt: tüket');

  expect(listRemainingAmounts(home, productId)).toEqual([700_000]);
});

test('pet food past its use-by date asks first too', async () => {
  const { services, home } = await createTestApp();
  const { productId } = stockProduct(home, {
    name: 'Kedi maması',
    expiry: { date: '2027-01-07', kind: 'useBy' },
  });
  await launchApp(services, getProductUrl(productId));

  await pressButton('500 ml tüket');

  expect(screen.getByRole('heading', { name: 'Son kullanma tarihi geçmiş' })).toBeVisible();
});

test('identical packages share one option', async () => {
  await openMilk('2027-02-01', '2027-02-01', '2027-02-01');

  await pressButton('Diğer');

  expect(queryControls('radio', /SKT 1 Şub/)).toHaveLength(1);
});
