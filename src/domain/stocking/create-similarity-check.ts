import { createItemMatcher } from '../shopping/create-item-matcher';
import { listProductWords, subtractPrintedWords } from './receipt-name';
import type { StockingProduct } from './stocking-draft';

/** A shorter name is the beginning of too many others. */
const MIN_PARTIAL_NAME_LENGTH = 5;

type ComparedProduct = Pick<StockingProduct, 'id' | 'name' | 'brand' | 'barcode' | 'genericFoodId'>;

function analyzeProduct(product: ComparedProduct) {
  return { words: listProductWords(product), fulfilsItem: createItemMatcher(product) };
}

/** Returns a predicate for two products of which one has no barcode and can be another name of the other. */
export function createSimilarityCheck(): (left: ComparedProduct, right: ComparedProduct) => boolean {
  // Every product of a batch is compared with every product of the trip.
  const analysesById = new Map<string, ReturnType<typeof analyzeProduct>>();

  function getAnalysis(product: ComparedProduct) {
    const analysis = analysesById.get(product.id) ?? analyzeProduct(product);
    analysesById.set(product.id, analysis);
    return analysis;
  }

  function describesProduct(general: ComparedProduct, specific: ComparedProduct): boolean {
    const { id: productId, name, barcode, genericFoodId } = general;
    if (barcode !== null) return false;
    if (genericFoodId !== null) {
      return (
        genericFoodId === specific.genericFoodId ||
        getAnalysis(specific).fulfilsItem({ productId, name, genericFoodId })
      );
    }
    const { words } = getAnalysis(general);
    return (
      words.join('').length >= MIN_PARTIAL_NAME_LENGTH &&
      subtractPrintedWords(getAnalysis(specific).words, words) !== null
    );
  }

  return (left, right) => describesProduct(left, right) || describesProduct(right, left);
}
