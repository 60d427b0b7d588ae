import type { StoredProduct } from './product-store';

const TRANSLATED_FIELDS = ['product_name', 'ingredients_text'];
const TEXT_PARAMETER_PATTERN = /^(?:lang|quantity|serving_size|(?:product_name|ingredients_text)_[a-z]{2})$/;
const TAG_PARAMETER_PATTERN = /^(add_)?(brands|categories|labels|allergens|traces|countries)$/;
const NUTRIENT_PARAMETER_PATTERN = /^nutriment_([a-z-]+)$/;

/** Each of `lists` is an array or a comma-separated string. */
function mergeTags(...lists: unknown[]): string[] {
  const tags = lists.join(',').split(',');
  return [...new Set(tags.map((tag) => tag.trim()).filter(Boolean))];
}

/** Returns the fields that one parameter changes. Nutrients are taken as grams or kcal per 100 g. */
function getChangedFields(product: StoredProduct, name: string, value: string): StoredProduct {
  if (TEXT_PARAMETER_PATTERN.test(name)) return { [name]: value };

  const [, addPrefix, tagType] = TAG_PARAMETER_PATTERN.exec(name) ?? [];
  if (tagType === 'brands') return { brands: mergeTags(addPrefix ? product.brands : [], value).join(',') };
  if (tagType) return { [`${tagType}_tags`]: mergeTags(addPrefix ? product[`${tagType}_tags`] : [], value) };

  const [, nutrientId] = NUTRIENT_PARAMETER_PATTERN.exec(name) ?? [];
  if (!nutrientId) return {};
  const nutrient = { [`${nutrientId}_100g`]: value === '' ? undefined : Number(value) };
  return { nutriments: Object.assign({}, product.nutriments, nutrient) };
}

/** A supplied value replaces the stored one, an empty value clears it, and an `add_` parameter appends tags. */
export function applyWriteForm(storedProduct: StoredProduct, form: URLSearchParams): StoredProduct {
  const product = { ...storedProduct };
  const formLanguage = form.get('lc') ?? 'en';
  for (const [name, value] of form) {
    const suffixedName = TRANSLATED_FIELDS.includes(name) ? `${name}_${formLanguage}` : name;
    Object.assign(product, getChangedFields(product, suffixedName, value));
  }
  // The field without a language suffix holds the text in the product's main language.
  for (const name of TRANSLATED_FIELDS) {
    const mainLanguageText = product[`${name}_${product.lang ?? formLanguage}`];
    if (mainLanguageText !== undefined && (product.lang || !product[name])) product[name] = mainLanguageText;
  }
  return product;
}
