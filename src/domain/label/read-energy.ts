import type { Entry } from './list-entries';
import { type Column, selectValue } from './select-column';
import type { Token, ValueToken } from './tokenize-label';

const KJ_PER_KCAL = 4.184;
/** Labels compute kJ and kcal with separately rounded factors. */
const KJ_TOLERANCE_RATIO = 0.025;
/** Above this is the reference intake of 2000 kcal in the footnote. */
const MAX_TABLE_KCAL = 1900;
const MAX_TOKENS_BETWEEN_UNITS = 6;

export type Energy = {
  kcal: number | null;
  /** The kJ value of the same column, converted. */
  kcalFromKj: number | null;
  /** Every energy value of the table, in all columns. */
  tokens: ValueToken[];
};

export function areEnergiesEqual(firstKcal: number, secondKcal: number): boolean {
  return Math.abs(firstKcal - secondKcal) <= 1 + KJ_TOLERANCE_RATIO * secondKcal;
}

function isEnergyPair(kj: ValueToken, kcal: ValueToken): boolean {
  return (
    (kj.unit ?? 'kj') === 'kj' &&
    (kcal.unit ?? 'kcal') === 'kcal' &&
    kj !== kcal &&
    Math.abs(kj.index - kcal.index) <= MAX_TOKENS_BETWEEN_UNITS &&
    areEnergiesEqual(Number(kj.digits) / KJ_PER_KCAL, Number(kcal.digits))
  );
}

/** A value without a unit is told by its ratio to a neighbor, as in `1761/420`, or by the row's only unit. */
function inferUnit(value: ValueToken, values: ValueToken[], entry: Entry | undefined) {
  if (value.unit !== null) return value.unit;
  const isInEnergyRow = entry?.values.includes(value) ?? false;
  // Outside the energy row, two masses can have the same ratio by chance, but no mass exceeds 100 g.
  const canBeKj = (token: ValueToken) => (isInEnergyRow && entry?.values.includes(token)) || Number(token.digits) > 100;
  if (values.some((kj) => canBeKj(kj) && isEnergyPair(kj, value) && (isInEnergyRow || Math.abs(kj.index - value.index) === 1))) return 'kcal';
  if (canBeKj(value) && values.some((kcal) => isEnergyPair(value, kcal))) return 'kj';
  return isInEnergyRow && entry?.units.length === 1 ? entry.units[0] : null;
}

export function readEnergy(tokens: Token[], entries: Entry[], column: Column): Energy {
  const entry = entries.find(({ name, values }) => name === 'energy' && values.length > 0);
  const values = tokens.filter((token) => token.kind === 'value');
  const listValues = (unit: 'kj' | 'kcal', maxValue: number) =>
    values.filter((value) => Number(value.digits) <= maxValue && inferUnit(value, values, entry) === unit);
  const kcalValues = listValues('kcal', MAX_TABLE_KCAL);
  const kjValues = listValues('kj', MAX_TABLE_KCAL * KJ_PER_KCAL);

  const kcal = selectValue(kcalValues.slice(0, column.centerXs.length), column);
  const kj = selectValue(kjValues.slice(0, column.centerXs.length), column);
  return {
    kcal: kcal && Number(kcal.digits),
    kcalFromKj: kj && Number(kj.digits) / KJ_PER_KCAL,
    tokens: [...kcalValues, ...kjValues],
  };
}
