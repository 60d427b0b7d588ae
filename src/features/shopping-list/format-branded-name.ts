import { normalizeSearchText } from '../../domain/text/normalize-search-text';

/** Puts the brand before a name that does not contain it. */
export function formatBrandedName({ name, brand }: { name: string; brand: string | null }): string {
  return brand && !normalizeSearchText(name).includes(normalizeSearchText(brand)) ? `${brand} ${name}` : name;
}
