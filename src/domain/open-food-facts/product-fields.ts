import { z } from 'zod';

/** Far above any real list. It bounds the time spent on a corrupt record. */
const MAX_TAG_COUNT = 500;

// Every field is optional and community-edited, so a value of the wrong type is read as absent.

const textSchema = z.union([z.string().trim(), z.number().transform(String)]).catch('');

const numericTextSchema = z
  .string()
  .trim()
  .regex(/^\d{1,15}(?:[.,]\d+)?$/)
  .transform((text) => Number(text.replace(',', '.')));

const numberSchema = z.union([z.number(), numericTextSchema]).nullable().catch(null);

const tagsSchema = z
  .array(z.unknown())
  .transform((tags) => tags.filter((tag) => typeof tag === 'string').slice(0, MAX_TAG_COUNT))
  .catch([]);

const productFieldsSchema = z.object({
  product_name: textSchema,
  product_name_tr: textSchema,
  product_name_en: textSchema,
  generic_name: textSchema,
  brands: textSchema,
  quantity: textSchema,
  product_quantity: numberSchema,
  product_quantity_unit: textSchema,
  nutriscore_grade: textSchema,
  nova_group: numberSchema,
  nutriments: z.record(z.string(), numberSchema).catch({}),
  allergens_tags: tagsSchema,
  traces_tags: tagsSchema,
  labels_tags: tagsSchema,
  ingredients_analysis_tags: tagsSchema,
  ingredients_text: textSchema,
  ingredients_text_tr: textSchema,
  categories_tags: tagsSchema,
});

/** The `product` object of API v2. Absent text is `''`, an absent number is `null`, absent tags are `[]`. */
export type ProductFields = z.infer<typeof productFieldsSchema>;

export function parseProductFields(product: unknown): ProductFields {
  return productFieldsSchema.safeParse(product).data ?? productFieldsSchema.parse({});
}
