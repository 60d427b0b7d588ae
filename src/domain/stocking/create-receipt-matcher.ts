import { matchGenericFood } from '../catalogue/match-generic-food';
import { findPrintedSize, listNameWords, listProductWords, subtractPrintedWords } from './receipt-name';
import type { DraftProductReference, StockingProduct } from './stocking-draft';

type MatchedProduct = Pick<
  StockingProduct,
  'id' | 'name' | 'brand' | 'barcode' | 'packageSize' | 'genericFoodId'
>;

/** A product with a barcode has its maker's allergen data, so the line must spell out the brand and fit the size. */
function identifiesArticle(printedName: string, { brand, packageSize }: MatchedProduct): boolean {
  const brandWords = listNameWords(brand ?? '');
  const printedWords = listNameWords(printedName);
  const printedSize = findPrintedSize(printedName);
  const isOtherSize = printedSize && packageSize && printedSize.amountMilli !== packageSize.amountMilli;
  return brandWords.length > 0 && brandWords.every((word) => printedWords.includes(word)) && !isOtherSize;
}

/**
 * Returns a function that finds the product of a receipt line: the only household product whose whole name the
 * line abbreviates, or else a food of the catalogue.
 */
export function createReceiptMatcher(householdProducts: MatchedProduct[]) {
  const candidates = householdProducts.map((product) => ({ product, words: listProductWords(product) }));

  return (printedName: string): DraftProductReference | null => {
    const printedWords = listNameWords(printedName);
    if (printedWords.length === 0) return null;
    const food = matchGenericFood(printedName);

    const [match, otherMatch] = candidates
      .filter(
        ({ words }) => words.length === printedWords.length && subtractPrintedWords(words, printedWords),
      )
      .map(({ product }) => product)
      // `BAL` is a food of its own and no abbreviation of `Balık`.
      .filter((product) => !food || product.genericFoodId === food.id)
      .filter((product) => product.barcode === null || identifiesArticle(printedName, product));
    if (match && !otherMatch) return { kind: 'stored', productId: match.id };
    return food && { kind: 'name', name: food.name };
  };
}
