import { splitWords } from '../catalogue/lexicon/split-words';
import { parseQuantity } from '../quantity/parse-quantity';
import type { Quantity } from '../quantity/quantity';
import { getUnitSize } from '../quantity/unit-words';
import { normalizeSearchText } from '../text/normalize-search-text';

/** `1l`, `26,7 g`, `4x42gr`. */
const MEASURED_SIZE_PATTERN =
  /(?<!\d)(?:\d{1,2} ?[x*] ?)?(?:\d{1,2}[.,]\d{1,3}|[1-9]\d{0,4}) ?(?:kg|gr|g|ml|cl|cc|lt|l)(?![a-z])/;
/** `15'li`, `30 lu`. */
const PIECE_COUNT_PATTERN = /(?<!\d)\d{1,3} ?'?l[iu](?![a-z])/;
/** OCR reads the zeros of a size as letters: `5oo g`. */
const MISREAD_ZEROS_PATTERN = /(?<=\d)o{1,3}(?=\d| ?'?(?:kg|gr?|ml|cl|cc|l[tiu]?)(?![a-z]))/g;

/** Returns the package size that is printed in an item's name. */
export function findPrintedSize(name: string, { prefersPieces = false } = {}): Quantity | null {
  const text = normalizeSearchText(name).replace(MISREAD_ZEROS_PATTERN, (letters) =>
    '0'.repeat(letters.length),
  );
  const measuredSize = parseQuantity(MEASURED_SIZE_PATTERN.exec(text)?.[0] ?? '');
  const pieceCount = parseQuantity(PIECE_COUNT_PATTERN.exec(text)?.[0] ?? '');
  return prefersPieces ? (pieceCount ?? measuredSize) : (measuredSize ?? pieceCount);
}

/** Returns the folded words of `name` without its numbers and units. */
export function listNameWords(name: string): string[] {
  return splitWords(name).filter((word) => !/^(?:\d+|l[iu])$/.test(word) && getUnitSize(word) === null);
}

export function listProductWords({ brand, name }: { brand: string | null; name: string }): string[] {
  return [...new Set(listNameWords(`${brand ?? ''} ${name}`))];
}

/**
 * Pairs each of `printedWords` with a product word that starts with it. Returns the product words that are
 * left over, or `null` when a printed word has no counterpart.
 */
export function subtractPrintedWords(productWords: string[], printedWords: string[]): string[] | null {
  const remainingWords = [...productWords].sort((left, right) => left.length - right.length);
  for (const printedWord of [...printedWords].sort((left, right) => right.length - left.length)) {
    const index = remainingWords.findIndex((word) => word.startsWith(printedWord));
    if (index === -1) return null;
    remainingWords.splice(index, 1);
  }
  return remainingWords;
}
