import { MAX_INGREDIENTS_LENGTH, MAX_NAME_LENGTH } from '../limits';
import type { ProductRecord } from '../product/product-record';
import { type NovaGroup, NUTRI_SCORE_GRADES } from '../product/scores';
import { parseProductFields } from './product-fields';
import { parseAllergens } from './record-allergens';
import { parseCategory } from './record-category';
import { parseDietTags } from './record-diet-tags';
import { parseBrand, parseName } from './record-names';
import { parseNutrients } from './record-nutrients';
import { parsePackageSize } from './record-package-size';
import { cleanRecordText, truncateText } from './record-text';

const NOVA_GROUPS: NovaGroup[] = [1, 2, 3, 4];

/** A truncated text has exactly the maximum length, by which `analyzeIngredients` knows not to verify it. */
function limitIngredientsText(text: string): string {
  if (text.length <= MAX_INGREDIENTS_LENGTH) return text;
  return truncateText(text, MAX_INGREDIENTS_LENGTH).padEnd(MAX_INGREDIENTS_LENGTH, '…');
}

/** Reads the `product` object of an Open Food Facts response. It accepts any JSON value and never throws. */
export function parseProductRecord(barcode: string, product: unknown): ProductRecord {
  const fields = parseProductFields(product);
  const name = parseName(fields);
  const ingredientsText =
    cleanRecordText(fields.ingredients_text_tr) || cleanRecordText(fields.ingredients_text);
  return {
    barcode,
    name,
    brand: parseBrand(fields),
    category: parseCategory(fields.categories_tags, name),
    categoryTags: fields.categories_tags.filter((tag) => tag.length <= MAX_NAME_LENGTH),
    packageSize: parsePackageSize(fields, name),
    nutriScore: NUTRI_SCORE_GRADES.find((grade) => grade === fields.nutriscore_grade.toUpperCase()) ?? null,
    novaGroup: NOVA_GROUPS.find((group) => group === fields.nova_group) ?? null,
    per100: parseNutrients(fields),
    ...parseAllergens(fields),
    dietTags: parseDietTags(fields),
    ingredientsText: limitIngredientsText(ingredientsText) || null,
  };
}
