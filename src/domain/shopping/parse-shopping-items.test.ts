import fc from 'fast-check';
import { parseShoppingItems } from './parse-shopping-items';

function parseNames(text: string, knownNames?: string[]): string[] {
  return parseShoppingItems(text, knownNames).map((item) => item.name);
}

/** Returns each item's amount in g, ml or pieces, by name. */
function parseAmounts(text: string): Record<string, string | null> {
  return Object.fromEntries(
    parseShoppingItems(text).map(({ name, quantity }) => [
      name,
      quantity && `${quantity.amountMilli / 1000} ${quantity.unit}`,
    ]),
  );
}

test('an item has its quantity, unit label, note, generic food and category', () => {
  expect(parseShoppingItems('2 demet Maydonoz (taze olsun)')).toEqual([
    {
      name: 'Maydonoz',
      quantity: { amountMilli: 2000, unit: 'pcs' },
      unitLabel: 'demet',
      note: 'taze olsun',
      genericFoodId: 'maydanoz',
      category: 'produce',
    },
  ]);
});

test('a name that the catalogue lacks is kept as typed', () => {
  expect(parseShoppingItems('Mor ZIMBIRTI')).toMatchObject([
    { name: 'Mor ZIMBIRTI', genericFoodId: null, category: 'other' },
  ]);
});

describe('names', () => {
  test.each([
    ['süt, ekmek; un ve tuz.', ['süt', 'ekmek', 'un', 'tuz']],
    ['domates salça', ['domates', 'salça']],
    ['süt mısır gevreği', ['süt', 'mısır gevreği']],
    [
      'muz portakal suyu incir reçeli tuvalet kağıdı',
      ['muz', 'portakal suyu', 'incir reçeli', 'tuvalet kağıdı'],
    ],
    ['ekmek Pınar süt domates fidesi', ['ekmek', 'Pınar süt', 'domates fidesi']],
    ['ekmek lazım bir de süt al', ['ekmek', 'süt']],
    ['süt ekmek tempeh', ['süt', 'ekmek', 'tempeh']],
  ])('%j is split', (text, expectedNames) => {
    expect(parseNames(text)).toEqual(expectedNames);
  });

  test.each([
    'evde süt kalmamış',
    'eve gelirken süt alır mısın',
    'marketten süt almam lazım',
    'alışveriş listesine süt ekler misin',
    'şey birkaç tane süt almayı unutma',
  ])('the request %j names only its item', (text) => {
    expect(parseNames(text)).toEqual(['süt']);
  });

  test.each([
    'domates salçası',
    'tam yağlı süt',
    'Pınar süt',
    'kuş yemi',
    'süt laktozsuz',
    'tatlı biber salçası',
    'limon aromalı soda',
    'mantar konservesi',
    'yarım yağlı peynir',
    '4 numara bebek bezi',
    "3'ü 1 arada",
    'yüz serumu',
    'süt ya da ayran',
  ])('%j is one name', (text) => {
    expect(parseNames(text)).toEqual([text]);
  });

  test.each(['Tuz ve Sirke Cips', 'Elma, Tarçın Çayı', '7 Tahıl Ekmek'])(
    'the known name %j is not split',
    (name) => {
      expect(parseNames(`süt ${name} un`, [name])).toEqual(['süt', name, 'un']);
    },
  );

  test('a known name does not split a longer name', () => {
    expect(parseNames('domates salçası', ['Domates'])).toEqual(['domates salçası']);
  });
});

describe('amounts', () => {
  test.each([
    [
      'iki kilo domates, yarım kilo beyaz peynir ve 2 ekmek',
      { domates: '2000 g', 'beyaz peynir': '500 g', ekmek: '2 pcs' },
    ],
    [
      'süt yumurta beyaz peynir bir buçuk kilo elma',
      { süt: null, yumurta: null, 'beyaz peynir': null, elma: '1500 g' },
    ],
    ['1,5 kg elma,2 ekmek', { elma: '1500 g', ekmek: '2 pcs' }],
    ['iki yüz elli gram kıyma on beş yumurta', { kıyma: '250 g', yumurta: '15 pcs' }],
    ['yarım kilo da çilek iki tane de ekmek', { çilek: '500 g', ekmek: '2 pcs' }],
    ['yaklaşık bir kilo kadar elma', { elma: '1000 g' }],
    ['2-3 tane kabak bir iki kilo elma', { kabak: '3 pcs', elma: '2000 g' }],
    ['9-14 kg bebek bezi', { '9-14 kg bebek bezi': null }],
    ['100 liralık kıyma', { '100 liralık kıyma': null }],
    ['2 poşet çay', { 'poşet çay': '2 pcs' }],
    ['2 ekmek 3 süt 1 litre', { ekmek: '2 pcs', süt: '3 pcs' }],
  ])('are read before the name in %j', (text, expectedAmounts) => {
    expect(parseAmounts(text)).toEqual(expectedAmounts);
  });

  test.each([
    ['domates 2 kg', { domates: '2000 g' }],
    ['domates 2kg biber 1 kg', { domates: '2000 g', biber: '1000 g' }],
    ['süt 1 litre ekmek', { süt: '1000 ml', ekmek: null }],
    ['ekmek, 2 tane', { ekmek: '2 pcs' }],
    ['ayran x3', { ayran: '3 pcs' }],
    ['un (2 kg)', { un: '2000 g' }],
  ])('are read after the name in %j', (text, expectedAmounts) => {
    expect(parseAmounts(text)).toEqual(expectedAmounts);
  });

  test('beyond the first are kept as a note', () => {
    expect(parseShoppingItems('2 paket makarna 500 g')).toMatchObject([
      { name: 'makarna', unitLabel: 'paket', note: '500 g' },
    ]);
  });
});

describe('a pasted list', () => {
  test.each(['- ', '•', '* ', '1. ', '12) ', '☐ ', '☑️ ', '- [ ] ', '[x] '])(
    'loses the marker %j',
    (marker) => {
      expect(parseAmounts(`${marker}süt\n${marker}2 ekmek`)).toEqual({ süt: null, ekmek: '2 pcs' });
    },
  );

  test('keeps a decimal amount at the start of a line', () => {
    expect(parseAmounts('1.5 kg elma')).toEqual({ elma: '1500 g' });
  });

  test('loses its headings and blank lines', () => {
    expect(parseNames('Manav:\r\nelma\r\n\r\nMarket:\r\nun')).toEqual(['elma', 'un']);
  });

  test('keeps an unknown name apart from the next line', () => {
    expect(parseNames('zımbırtı\nsüt')).toEqual(['zımbırtı', 'süt']);
  });
});

test('no text gives an item with an empty name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme-ascii', maxLength: 40 }), (text) => {
      expect(parseNames(text)).not.toContain('');
    }),
  );
});

test('a line of 10,000 items is read completely', () => {
  expect(parseShoppingItems('2 kg elma '.repeat(10_000))).toHaveLength(10_000);
});
