import { stockProposals } from '../../src/commands/stock-proposals';
import { parseShoppingItems } from '../../src/domain/shopping/parse-shopping-items';
import { createTextDraft } from '../../src/domain/shopping/shopping-item';
import { hasConvertibleSize } from '../../src/domain/stocking/stocking-proposal';
import { listItemDrafts } from '../../src/storage/queries/stocking-drafts';
import { listItems } from '../support/shopping-builders';
import { stockProduct } from '../support/stock-builders';
import { listStock, proposeDrafts, stockFromList } from '../support/stocking-builders';
import { createTestHome, type TestHome } from '../support/test-database';

let home: TestHome;
beforeEach(async () => {
  home = await createTestHome();
});

function proposeSentence(text: string) {
  const items = parseShoppingItems(text).map((item, index) => ({
    ...createTextDraft(item),
    id: String(index),
  }));
  return proposeDrafts(home, 'manual', listItemDrafts(home.connection, items));
}

function stockSentence(text: string) {
  return home.run(stockProposals, {
    homeId: home.homeId,
    source: 'manual',
    proposals: proposeSentence(text),
  });
}

test.each([
  ['domates', ['Domates 1 kg']],
  ['yarım kilo kıyma', ['Kıyma 500 g']],
  ['2 demet roka', ['Roka 2 adet']],
  ['30 yumurta', ['Yumurta 30 adet']],
  ['2 süt', ['Süt 1 L', 'Süt 1 L']],
  ['2 paket makarna', ['Makarna 500 g', 'Makarna 500 g']],
  ['yarım paket makarna', ['Makarna 250 g']],
  ['5 domates', ['Domates 600 g']],
  ['1 kilo süt', ['Süt 971 ml']],
])('"%s" is stocked as %j', (text, expectedStock) => {
  stockSentence(text);

  expect(listStock(home)).toEqual(expectedStock);
});

test('an earlier large purchase is not the size of one package', () => {
  stockSentence('5 litre süt');
  stockSentence('2 süt');

  expect(listStock(home)).toEqual(['Süt 5 L', 'Süt 1 L', 'Süt 1 L']);
});

test('an amount that the stocked unit cannot express is reported', () => {
  stockProduct(home, { name: 'Hardaliye' });

  expect(proposeSentence('1 kilo elma, 2 kilo hardaliye').map(hasConvertibleSize)).toEqual([true, false]);
});

test('a second unit of a new product in the same batch is reported', () => {
  expect(proposeSentence('1 litre hardaliye, 2 kilo hardaliye').map(hasConvertibleSize)).toEqual([
    true,
    false,
  ]);
});

test('a batch with an unconvertible amount stocks nothing', () => {
  stockProduct(home, { name: 'Hardaliye' });

  expect(() => stockSentence('1 kilo elma, 2 kilo hardaliye')).toThrow('does not convert');
  expect(listStock(home)).toEqual(['Hardaliye 1 L']);
});

test('one undo removes the packages and restores the checked items', () => {
  home.undo(stockFromList(home, 'pirinç, 2 paket makarna'));

  expect(listStock(home)).toEqual([]);
  expect(listItems(home)).toMatchObject([
    { name: 'Makarna', isChecked: true },
    { name: 'Pirinç', isChecked: true },
  ]);
});

test.each(['1 tencere kuru fasulye', '2 tabak mantı', '3 porsiyon makarna', 'bir tepsi patates'])(
  'the cooked food "%s" is one product without the estimate of the uncooked one',
  (sentence) => {
    expect(proposeSentence(sentence)).toMatchObject([{ estimatedExpiry: null }]);
  },
);
