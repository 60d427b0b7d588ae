import { classifyProductName } from './classify-product-name';
import { listGenericFoods } from './generic-foods';

describe.each([
  [
    'the last noun is the head',
    [
      ['Domates Salçası', 'staples'],
      ['Portakal Suyu', 'beverages'],
      ['Çay Bardağı', 'other'],
      ['Pizza Kraker', 'snacks'],
    ],
  ],
  [
    'a suffix and consonant softening are recognized',
    [
      ['Siyez Ekmeği', 'bakery'],
      ['Manda Yoğurdu', 'dairy'],
      ['Afyon Sucuğu', 'meat'],
      ['Lavanta Balı', 'breakfast'],
      ['Mini Krakerler', 'snacks'],
    ],
  ],
  [
    'an adjective only modifies',
    [
      ['Sütlü Çikolata', 'snacks'],
      ['Çikolatalı Süt', 'dairy'],
      ['Limonlu Bulaşık Deterjanı', 'cleaning'],
      ['Süt Kahve Aromalı', 'dairy'],
    ],
  ],
  [
    'a trailing flavour or scent is ignored',
    [
      ['Soğuk Çay Şeftali 330 ml', 'beverages'],
      ['Duş Jeli Badem Sütü', 'personalCare'],
      ['Patates Cipsi Yoğurt', 'snacks'],
    ],
  ],
  [
    'an override beats the head noun',
    [
      ['Dondurulmuş Enginar', 'frozen'],
      ['Bebek Sıvı Sabun', 'baby'],
      ['Kedi İçin Somon Konserve', 'pet'],
    ],
  ],
  [
    'an override inside a fixed name has no effect',
    [
      ['Kedi Dili 200 g', 'bakery'],
      ['Bebek Ispanak', 'produce'],
      ['Oyuncak Bebek', 'other'],
    ],
  ],
  [
    'a brand decides when no noun does',
    [
      ['Ruffles Peynir Soğan', 'snacks'],
      ['Cappy Vişne 1 L', 'beverages'],
      ['Tamek Bezelye', 'staples'],
    ],
  ],
  [
    'upper case, lost diacritics and abbreviations are read',
    [
      ['CAMASIR SUYU', 'cleaning'],
      ['T.YAGLI SUT 1L', 'dairy'],
      ['BULASIK DET.', 'cleaning'],
    ],
  ],
  [
    'common English words are read',
    [
      ['Orange Juice', 'beverages'],
      ['Salted Potato Chips', 'snacks'],
    ],
  ],
  [
    'an unknown name is produce only when sold loose',
    [
      ['Feijoa Kg', 'produce'],
      ['Zımbırtı 2 Kg', 'other'],
      ['', 'other'],
    ],
  ],
])('%s', (_rule, cases) => {
  test.each(cases)('%j is %s', (name, expectedCategory) => {
    expect(classifyProductName(name)).toBe(expectedCategory);
  });
});

test('every catalogue name and synonym has the category of its entry', () => {
  const misclassifiedNames = listGenericFoods().flatMap((food) =>
    [food.name, ...food.synonyms].filter((name) => classifyProductName(name) !== food.category),
  );
  expect(misclassifiedNames).toEqual([]);
});
