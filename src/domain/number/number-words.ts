import type { Fraction } from './fraction';

const ONES = ['bir', 'iki', 'uc', 'dort', 'bes', 'alti', 'yedi', 'sekiz', 'dokuz'];
const TENS = ['on', 'yirmi', 'otuz', 'kirk', 'elli', 'altmis', 'yetmis', 'seksen', 'doksan'];

const BELOW_THOUSAND_PATTERN = new RegExp(
  `^(?:(${ONES.slice(1).join('|')})?(yuz))?(${TENS.join('|')})?(${ONES.join('|')})?$`,
);

const STANDALONE_WORDS = new Map<string, Fraction>([
  ['sifir', { numerator: 0, denominator: 1 }],
  ['ceyrek', { numerator: 1, denominator: 4 }],
  ['yarim', { numerator: 1, denominator: 2 }],
  ['ucceyrek', { numerator: 3, denominator: 4 }],
]);

/** Returns 0 for the empty string. */
function parseBelowThousand(letters: string): number | null {
  const match = BELOW_THOUSAND_PATTERN.exec(letters);
  if (!match) return null;
  const [, hundredsDigit = 'bir', hundredWord, tensWord = '', onesWord = ''] = match;
  const hundreds = hundredWord ? ONES.indexOf(hundredsDigit) + 1 : 0;
  return hundreds * 100 + (TENS.indexOf(tensWord) + 1) * 10 + ONES.indexOf(onesWord) + 1;
}

function parseIntegerWords(letters: string): number | null {
  if (letters === '') return null;
  const thousandIndex = letters.indexOf('bin');
  if (thousandIndex === -1) return parseBelowThousand(letters);

  const thousands = parseBelowThousand(letters.slice(0, thousandIndex) || 'bir');
  const remainder = parseBelowThousand(letters.slice(thousandIndex + 'bin'.length));
  return thousands === null || remainder === null ? null : thousands * 1000 + remainder;
}

/**
 * Reads a Turkish number below one million, spaced or joined: `on bes`, `ikiyuzelli`, `yarim`, `bir bucuk`.
 * `normalizedText` comes from `normalizeSearchText`. Returns `null` unless all of it is one number.
 */
export function parseNumberWords(normalizedText: string): Fraction | null {
  const letters = normalizedText.replaceAll(' ', '');
  const standaloneValue = STANDALONE_WORDS.get(letters);
  if (standaloneValue) return standaloneValue;

  const integer = parseIntegerWords(letters.replace(/bucuk$/, ''));
  if (integer === null) return null;
  if (letters.endsWith('bucuk')) return { numerator: integer * 2 + 1, denominator: 2 };
  return { numerator: integer, denominator: 1 };
}
