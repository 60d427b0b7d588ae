import { SALT_PER_SODIUM } from '../product/conversion-factors';
import { createNutrients, type Nutrients } from '../product/nutrients';
import type { Entry } from './list-entries';
import type { RowName } from './row-names';
import type { ValueToken } from './tokenize-label';

/** A row of the table with its value in the selected column. */
export type Cell = { entry: Pick<Entry, 'name' | 'units'>; value: ValueToken | null };

function readGrams({ entry, value }: Cell, hasUnitsOnValues: boolean): number | null {
  if (value === null) return null;
  const unit = value.unit ?? entry.units[0] ?? null;
  // Where the other values end in `g`, a final 9 on a value without one is that `g`.
  const digits = unit === null && hasUnitsOnValues ? value.digits.replace(/(\d)9$/, '$1') : value.digits;
  // A leading zero shows where a decimal mark was lost: `05` is 0.5.
  const amount = Number(digits.replace(/^0(\d\d?)$/, '0.$1'));
  if (unit === 'mg') return amount / 1000;
  // Sodium is printed in g or in mg.
  return unit === 'g' || (unit === null && entry.name !== 'sodium') ? amount : null;
}

/** Returns the masses in grams. An upper bound such as `<0,5 g` is read as the bound. */
export function readMasses(cells: Cell[]): Nutrients {
  const values = cells.flatMap(({ value }) => value ?? []);
  const hasUnitsOnValues =
    values.some(({ unit }) => unit === 'g') || values.every(({ digits }) => digits.endsWith('9'));
  const gramsByName = new Map<RowName | 'kcal', number | null>(
    cells.map((cell) => [cell.entry.name, readGrams(cell, hasUnitsOnValues)]),
  );

  const sodiumGrams = gramsByName.get('sodium') ?? null;
  if (!gramsByName.has('salt') && sodiumGrams !== null)
    gramsByName.set('salt', sodiumGrams * SALT_PER_SODIUM);
  return createNutrients((name) => gramsByName.get(name) ?? null);
}
