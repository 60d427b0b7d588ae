import { createNameSearch } from '../catalogue/create-name-search';
import { searchGenericFoods } from '../catalogue/search-generic-foods';
import { getGenericProductId, type Product } from './product';

type SuggestedFields = Pick<Product, 'name' | 'brand' | 'category' | 'nutriScore'>;

/** `productId` is `null` for a catalogue food that the household has not stocked. */
export type ProductSuggestion = SuggestedFields & { productId: string | null };

/** Returns a search for partly typed names that lists `householdProducts` first, then foods of the catalogue. */
export function createProductSuggester(householdProducts: (SuggestedFields & { id: string })[]) {
  const searchHouseholdProducts = createNameSearch(() =>
    householdProducts.map((product) => ({
      ...product,
      synonyms: product.brand ? [`${product.brand} ${product.name}`] : [],
    })),
  );

  return (text: string, limit: number): ProductSuggestion[] => {
    const products = searchHouseholdProducts(text, limit);
    const foods = searchGenericFoods(text, limit).filter(
      (food) => !products.some(({ id }) => id === getGenericProductId(food.id)),
    );
    return [
      ...products.map(({ id, name, brand, category, nutriScore }) => ({
        productId: id,
        name,
        brand,
        category,
        nutriScore,
      })),
      ...foods.map(({ name, category }) => ({
        productId: null,
        name,
        brand: null,
        category,
        nutriScore: null,
      })),
    ].slice(0, limit);
  };
}
