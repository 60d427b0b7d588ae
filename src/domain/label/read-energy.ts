import { KJ_PER_KCAL } from '../product/conversion-factors';
import type { Entry } from './list-entries';
import { type Column, selectValue } from './select-column';
import type { ValueToken, ValueUnit } from './tokenize-label';

/** Labels compute kJ and kcal with separately rounded factors. */
const KJ_TOLERANCE_RATIO = 0.025;
/** Excludes the reference intake of 2000 kcal in the footnote. */
const MAX_TABLE_KCAL = 1900;

export type Energy = {
  kcal: number | null;
  /** The kJ value of the same column, converted. */
  kcalFromKj: number | null;
  /** The energy values of all columns. */
  values: ValueToken[];
};

export function areEnergiesEqual(firstKcal: number, secondKcal: number): boolean {
  return Math.abs(firstKcal - secondKcal) <= 1 + KJ_TOLERANCE_RATIO * secondKcal;
}

/** No energy is printed with three decimals, so the mark in `1.934` separates thousands. */
function readNumber({ digits }: ValueToken): number {
  return Number(digits.replace(/\.(?=\d{3}$)/, ''));
}

function isEnergyPair(kj: ValueToken, kcal: ValueToken, energyEntry: Entry | undefined): boolean {
  if ((kj.unit ?? 'kj') !== 'kj' || (kcal.unit ?? 'kcal') !== 'kcal') return false;
  // Two masses can have the same ratio by chance, but no mass exceeds 100 g.
  const canBeMass = readNumber(kj) <= 100 && !energyEntry?.values.includes(kcal);
  return !canBeMass && areEnergiesEqual(readNumber(kj) / KJ_PER_KCAL, readNumber(kcal));
}

/** A value without a unit is identified by its ratio to a neighbor, as in `1761/420`, or by its row's only unit. */
function inferUnit(
  value: ValueToken,
  neighbors: ValueToken[],
  energyEntry: Entry | undefined,
): ValueUnit | null {
  if (value.unit !== null) return value.unit;
  if (neighbors.some((kj) => isEnergyPair(kj, value, energyEntry))) return 'kcal';
  if (neighbors.some((kcal) => isEnergyPair(value, kcal, energyEntry))) return 'kj';
  if (!energyEntry?.values.includes(value) || energyEntry.units.length > 1) return null;
  return energyEntry.units[0] ?? energyEntry.nameToken.impliedUnit;
}

/** A cell such as `1912 kJ / 455 kcal` reaches towards the next column, so a complete row is read by order. */
function selectEnergyValue(values: ValueToken[], column: Column): ValueToken | null {
  const isCompleteRow =
    values.length === column.centerXs.length &&
    values.every(({ rowIndex }) => rowIndex === values[0]?.rowIndex);
  return isCompleteRow ? (values[column.index] ?? null) : selectValue(values, column);
}

/** `values` are all the values of the table, because the energy values can be recognized apart from their name. */
export function readEnergy(values: ValueToken[], energyEntry: Entry | undefined, column: Column): Energy {
  const columnCount = column.centerXs.length;
  const units = values.map((value, index) => {
    const neighbors = [-columnCount, -1, 1, columnCount].flatMap((offset) => values[index + offset] ?? []);
    return inferUnit(value, neighbors, energyEntry);
  });
  const listValues = (unit: ValueUnit, maxValue: number) =>
    values
      .filter((value, index) => units[index] === unit && readNumber(value) <= maxValue)
      .slice(0, columnCount);
  const kcalValues = listValues('kcal', MAX_TABLE_KCAL);
  const kjValues = listValues('kj', MAX_TABLE_KCAL * KJ_PER_KCAL);

  const kcal = selectEnergyValue(kcalValues, column);
  const kj = selectEnergyValue(kjValues, column);
  return {
    kcal: kcal && readNumber(kcal),
    kcalFromKj: kj && readNumber(kj) / KJ_PER_KCAL,
    values: [...kcalValues, ...kjValues],
  };
}
