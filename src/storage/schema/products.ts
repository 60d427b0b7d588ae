import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Allergen } from '../../domain/product/allergen';
import { CATEGORIES } from '../../domain/product/category';
import type { Nutrients } from '../../domain/product/nutrients';
import { type NovaGroup, NUTRI_SCORE_GRADES } from '../../domain/product/scores';
import { type Quantity, UNITS } from '../../domain/quantity/quantity';
import { createMergeableColumns } from './mergeable-columns';

function createCorrectableColumns() {
  return {
    name: text('name'),
    brand: text('brand'),
    category: text('category', { enum: CATEGORIES }),
    packageSize: text('package_size', { mode: 'json' }).$type<Quantity>(),
    gramsPerPiece: real('grams_per_piece'),
    allergens: text('allergens', { mode: 'json' }).$type<Allergen[]>(),
    traces: text('traces', { mode: 'json' }).$type<Allergen[]>(),
    ingredientsText: text('ingredients_text'),
  };
}

/** A product's identity with the values that were fetched or derived. All homes share it. */
export const products = sqliteTable('products', {
  ...createMergeableColumns(),
  barcode: text('barcode'),
  genericFoodId: text('generic_food_id'),
  unit: text('unit', { enum: UNITS }),
  nutriScore: text('nutri_score', { enum: NUTRI_SCORE_GRADES }),
  /** Derived by `updateCalculatedNutriScore`. It overrides `nutriScore`. */
  calculatedNutriScore: text('calculated_nutri_score', { enum: NUTRI_SCORE_GRADES }),
  novaGroup: integer('nova_group').$type<NovaGroup>(),
  ...createCorrectableColumns(),
  per100: text('per_100', { mode: 'json' }).$type<Nutrients>(),
  categoryTags: text('category_tags', { mode: 'json' }).$type<string[]>(),
  dietTags: text('diet_tags', { mode: 'json' }).$type<string[]>(),
  fetchedAtMs: integer('fetched_at_ms'),
  lastPackageSize: text('last_package_size', { mode: 'json' }).$type<Quantity>(),
  usualOutcome: text('usual_outcome', { enum: ['eaten', 'used'] }),
});

/**
 * What the user entered for the product with the same id. A value here overrides the one in `products`,
 * except that `allergens` and `traces` add to it.
 */
export const productCorrections = sqliteTable('product_corrections', {
  ...createMergeableColumns(),
  ...createCorrectableColumns(),
  /** Only the nutrients that the user changed. */
  per100: text('per_100', { mode: 'json' }).$type<Partial<Nutrients>>(),
  /** The entries of the record's lists that the user removed. */
  dismissedAllergens: text('dismissed_allergens', { mode: 'json' }).$type<Allergen[]>(),
  dismissedTraces: text('dismissed_traces', { mode: 'json' }).$type<Allergen[]>(),
});
