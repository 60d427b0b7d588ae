import type { PhraseLists } from '../ingredients/create-phrase-matcher';
import type { Category } from '../product/category';
import type { NutriScoreKind } from './calculate-nutri-score';

/** An `unprepared` product is scored as prepared, which its own table does not describe. */
export type ProductClass = NutriScoreKind | 'exempt' | 'unprepared';

/** The first row with one of the product's tags wins. Tags omit the `en:` prefix. */
export const TAG_RULES: [ProductClass, tags: string[]][] = [
  ['exempt', ['alcoholic-beverages', 'baby-foods', 'baby-milks', 'chewing-gum', 'food-additives', 'salts']],
  ['exempt', ['dietary-supplements', 'meal-replacements', 'spices', 'sugar-substitutes', 'vinegars']],
  ['exempt', ['non-food-products']],
  ['unprepared', ['dried-products-to-be-rehydrated', 'cocoa-and-chocolate-powders', 'dessert-mixes']],
  ['unprepared', ['flavoured-syrups', 'instant-beverages', 'beverage-preparations']],
  ['general', ['soups', 'chestnuts']],
  ['beverage', ['flavored-waters', 'flavoured-waters']],
  ['water', ['spring-waters']],
  ['beverage', ['beverages', 'milks', 'dairy-drinks', 'plant-based-milk-alternatives', 'teas', 'coffees']],
  ['cheese', ['cheeses']],
  [
    'fatOilNutsSeeds',
    ['fats', 'creams', 'seeds', 'nuts', 'peanuts', 'nut-butters', 'peanut-butters', 'tahini'],
  ],
  ['redMeat', ['beef', 'veal-meat', 'lamb-meat', 'pork']],
];

type NameRule = PhraseLists & { productClass: ProductClass; categories?: Category[]; minFatGrams?: number };

/** `categories` and `minFatGrams` tell a food from a flavour: "Fındık" from "Gofret fındık". */
export const NAME_RULES: NameRule[] = [
  {
    productClass: 'exempt',
    categories: ['beverages', 'other'],
    tr: 'bira, şarap, rakı, votka, viski, likör',
    en: 'beer, wine, vodka, whisky, liqueur',
  },
  {
    productClass: 'exempt',
    categories: ['staples', 'other'],
    tr: `tuz, sirke, baharat, karabiber, pul|toz biber, kimyon, kekik, kuru nane, tarçın, sumak, zerdeçal,
      yenibahar, karanfil, köri, tatlandırıcı, kabartma tozu, karbonat, vanilin`,
    en: 'salt, vinegar, spice, cumin, sweetener, baking powder',
  },
  {
    productClass: 'exempt',
    categories: ['snacks', 'other'],
    tr: 'sakız, ciklet, takviye',
    en: 'gum, supplement',
  },
  {
    productClass: 'unprepared',
    categories: ['staples'],
    tr: 'çorba, bulyon, puding, krem şanti, kakao',
    en: 'soup, bouillon, pudding',
  },
  { productClass: 'water', categories: ['beverages'], tr: 'su', en: 'water' },
  { productClass: 'beverage', categories: ['dairy'], tr: 'süt, ayran, kefir', en: 'milk' },
  {
    productClass: 'cheese',
    categories: ['dairy'],
    tr: 'peynir, kaşar, lor, labne, hellim, tulum, çökelek',
    en: 'cheese, cheddar, mozzarella',
  },
  {
    productClass: 'fatOilNutsSeeds',
    categories: ['dairy', 'staples', 'breakfast', 'other'],
    minFatGrams: 15,
    tr: 'yağ, zeytinyağı, tereyağ, margarin, kaymak, krema',
    en: 'oil, butter, margarine, cream',
  },
  {
    productClass: 'fatOilNutsSeeds',
    minFatGrams: 42,
    tr: 'fındık, fıstık, badem, ceviz, kaju, çekirdek, ayçekirdeği, kuruyemiş, susam, tahin, tohum',
    en: 'nut, hazelnut, peanut, pistachio, almond, walnut, cashew, seed, tahini',
  },
  {
    productClass: 'redMeat',
    categories: ['meat'],
    tr: 'dana, sığır, kuzu, koyun, pastırma',
    en: 'beef, veal, lamb',
  },
];
