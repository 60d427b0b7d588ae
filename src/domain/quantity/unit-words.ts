import { MILLI_PER_UNIT, type Quantity, type Unit } from './quantity';

const PIECE_WORDS = [
  ...['adet', 'ad', 'adt', 'tane', 'pcs', 'paket', 'pk', 'pkt', 'kutu', 'koli', 'sise', 'kavanoz'],
  ...['teneke', 'poset', 'torba', 'rulo', 'demet', 'bag', 'bas', 'somun', 'kalip', 'tablet', 'kapsul'],
];

const UNIT_DEFINITIONS: [words: string[], unit: Unit, amountMilli: number][] = [
  [['mg', 'miligram'], 'g', 1],
  [['g', 'gr', 'grm', 'gram'], 'g', MILLI_PER_UNIT],
  [['kg', 'kilo', 'kilogram'], 'g', 1000 * MILLI_PER_UNIT],
  [['ml', 'cc', 'mililitre'], 'ml', MILLI_PER_UNIT],
  [['cl', 'santilitre'], 'ml', 10 * MILLI_PER_UNIT],
  [['dl', 'desilitre'], 'ml', 100 * MILLI_PER_UNIT],
  [['l', 'lt', 'ltr', 'litre', 'liter'], 'ml', 1000 * MILLI_PER_UNIT],
  [PIECE_WORDS, 'pcs', MILLI_PER_UNIT],
  [['cift'], 'pcs', 2 * MILLI_PER_UNIT],
  [['duzine'], 'pcs', 12 * MILLI_PER_UNIT],
];

const UNIT_SIZES_BY_WORD = new Map<string, Quantity>(
  UNIT_DEFINITIONS.flatMap(([words, unit, amountMilli]) =>
    words.map((word) => [word, { amountMilli, unit }] as const),
  ),
);

/**
 * Returns the quantity that one `normalizedWord` stands for (`kilo` is 1000 g, `duzine` is 12 pieces),
 * or `null` when it is not a unit. `normalizedWord` comes from `normalizeSearchText`.
 */
export function getUnitSize(normalizedWord: string): Quantity | null {
  return UNIT_SIZES_BY_WORD.get(normalizedWord) ?? null;
}
