import type { ProductFields } from './product-fields';

const DIET_TAGS = [
  ...['en:vegan', 'en:non-vegan', 'en:maybe-vegan', 'en:vegan-status-unknown'],
  ...['en:vegetarian', 'en:non-vegetarian', 'en:maybe-vegetarian', 'en:vegetarian-status-unknown'],
  ...['en:no-gluten', 'en:contains-gluten', 'en:no-lactose', 'en:halal'],
  ...['en:low-sugar', 'en:no-sugar', 'en:no-added-sugar'],
];

/** Contradicting tags are all kept, so that the diet check can let a conflict win over a label. */
export function parseDietTags(fields: ProductFields): string[] {
  const recordTags = new Set([...fields.ingredients_analysis_tags, ...fields.labels_tags]);
  return DIET_TAGS.filter((tag) => recordTags.has(tag));
}
