import type { Allergen } from '../product/allergen';

/** The canonical Open Food Facts tag of each allergen. */
export const ALLERGEN_TAGS: Record<Allergen, string> = {
  gluten: 'en:gluten',
  crustaceans: 'en:crustaceans',
  eggs: 'en:eggs',
  fish: 'en:fish',
  peanuts: 'en:peanuts',
  soybeans: 'en:soybeans',
  milk: 'en:milk',
  nuts: 'en:nuts',
  celery: 'en:celery',
  mustard: 'en:mustard',
  sesame: 'en:sesame-seeds',
  sulphites: 'en:sulphur-dioxide-and-sulphites',
  lupin: 'en:lupin',
  molluscs: 'en:molluscs',
};
