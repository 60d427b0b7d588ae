import { parseQuantityInput } from '../quantity/parse-quantity';
import type { Quantity } from '../quantity/quantity';
import { normalizeSearchText } from '../text/normalize-search-text';

export type ShoppingAmount = { quantity: Quantity; unitLabel: string | null };

export const UNIT_LABELS = [
  ...[
    'paket',
    'kutu',
    'koli',
    'şişe',
    'kavanoz',
    'teneke',
    'bidon',
    'poşet',
    'torba',
    'çuval',
    'file',
    'kasa',
  ],
  ...['rulo', 'demet', 'bağ', 'baş', 'somun', 'kalıp', 'kangal', 'dilim', 'tablet', 'kapsül'],
];

const UNIT_LABELS_BY_WORD = new Map([
  ...UNIT_LABELS.map((label) => [normalizeSearchText(label), label] as const),
  ['pk', 'paket'],
  ['pkt', 'paket'],
]);

const DIGIT_WORDS = ['bir', 'iki', 'uc', 'dort', 'bes', 'alti', 'yedi', 'sekiz', 'dokuz'];

/** Two consecutive numbers are an estimate, of which the larger is kept: `2-3 tane`, `üç dört kilo`. */
function removeLowerBound(amountText: string): string {
  const [lowerBound = '', upperBound = ''] = amountText.split(/[ -]/);
  const wordIndex = DIGIT_WORDS.indexOf(lowerBound);
  const isRange =
    wordIndex === -1
      ? amountText[lowerBound.length] === '-' && Number(upperBound) === Number.parseInt(lowerBound) + 1
      : upperBound === DIGIT_WORDS[wordIndex + 1];
  return isRange ? amountText.slice(lowerBound.length + 1) : amountText;
}

/** Reads `yarım kilo`, `2 demet`, `3` or `x3`. Returns `null` unless all of `text` is one amount. */
export function parseShoppingAmount(text: string): ShoppingAmount | null {
  const amountText = removeLowerBound(normalizeSearchText(text).replace(/^[x×] ?| ?[x×]$|[.!]$/g, ''));
  const lastWord = amountText.split(/[^a-z]/).at(-1) ?? '';
  const unitLabel = UNIT_LABELS_BY_WORD.get(lastWord) ?? null;
  const result = parseQuantityInput(
    unitLabel ? `${amountText.slice(0, -lastWord.length)} adet` : amountText,
    'pcs',
  );
  return result.isValid ? { quantity: result.value, unitLabel } : null;
}
