import { listConsumptionPresets } from './consumption-presets';

const MILK = { unit: 'ml', gramsPerPiece: null, category: 'dairy' } as const;

function listAmounts(product, remainingAmounts: number[], usualAmountMilli: number | null = null) {
  const packages = remainingAmounts.map((remainingMilli, index) => ({
    id: String(index),
    initialMilli: 1_000_000,
    remainingMilli,
    expiry: null,
  }));
  return listConsumptionPresets(product, packages, usualAmountMilli).map(({ kind, amountMilli }) => [
    kind,
    amountMilli,
  ]);
}

test('offers a glass, half and all of one package of a drink', () => {
  expect(listAmounts(MILK, [700_000])).toEqual([
    ['glass', 200_000],
    ['half', 350_000],
    ['all', 700_000],
  ]);
});

test('offers the first package separately when there are several', () => {
  expect(listAmounts(MILK, [700_000, 1_000_000]).slice(-2)).toEqual([
    ['package', 700_000],
    ['all', 1_700_000],
  ]);
});

test('puts the usual amount first', () => {
  expect(listAmounts(MILK, [700_000], 50_000)[0]).toEqual(['usual', 50_000]);
});

test('omits a portion larger than the stock', () => {
  expect(listAmounts(MILK, [150_000], 300_000)).toEqual([
    ['all', 150_000],
    ['half', 75_000],
  ]);
});

test('offers no glass of a cleaning product', () => {
  expect(listAmounts({ ...MILK, category: 'cleaning' }, [700_000])[0]).toEqual(['half', 350_000]);
});

test('offers one piece of a weighed product whose piece size is known', () => {
  expect(listAmounts({ unit: 'g', gramsPerPiece: 120, category: 'produce' }, [700_000])[0]).toEqual([
    'piece',
    120_000,
  ]);
});

test('puts "all" first for the last piece', () => {
  expect(listAmounts({ ...MILK, unit: 'pcs' }, [1000])[0]).toEqual(['all', 1000]);
});

test('keeps half first for the last piece when half is the usual amount', () => {
  expect(listAmounts({ ...MILK, unit: 'pcs' }, [1000], 500)[0]).toEqual(['half', 500]);
});
