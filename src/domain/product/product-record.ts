import type { Quantity } from '../quantity/quantity';
import type { Allergen } from './allergen';
import type { Category } from './category';
import type { Nutrients } from './nutrients';
import type { NovaGroup, NutriScoreGrade } from './scores';

/** What the product database knows about one barcode. Unknown values are `null`. */
export type ProductRecord = {
  barcode: string;
  name: string | null;
  brand: string | null;
  category: Category | null;
  /** The record's `categories_tags`, which select the Nutri-Score formula. */
  categoryTags: string[];
  packageSize: Quantity | null;
  nutriScore: NutriScoreGrade | null;
  novaGroup: NovaGroup | null;
  per100: Nutrients;
  allergens: Allergen[];
  traces: Allergen[];
  /** The diet-related entries of the record's `ingredients_analysis_tags` and `labels_tags`, such as `en:vegan`. */
  dietTags: string[];
  ingredientsText: string | null;
};
