import type { Allergen } from '../product/allergen';
import type { Category } from '../product/category';
import { createNutrients, type NutrientName, type Nutrients } from '../product/nutrients';
import { MILLI_PER_UNIT, type Unit } from '../quantity/quantity';
import type { GenericFood } from './generic-food';
import type { StorageLocation } from './storage-location';

/** One entry of a file in `foods/`. Unknown values are omitted. */
export type FoodRecord = {
  id: string;
  name: string;
  synonyms?: string[];
  unit: Unit;
  purchaseAmount: number;
  estimatedWeights?: { gramsPerPiece?: number; gramsPerSlice?: number; gramsPerMl?: number };
  allergens?: Allergen[];
  per100g?: Partial<Record<NutrientName, number>>;
  nutrientSource?: string;
  storageLocation?: StorageLocation;
  shelfLifeDays?: Partial<Record<StorageLocation | 'opened', number>>;
  needsFridgeAfterOpening?: boolean;
  shelfLifeSource?: string;
};

function calculatePer100({ unit, per100g, estimatedWeights }: FoodRecord): Nutrients {
  const gramsPerUnit = unit === 'ml' ? estimatedWeights?.gramsPerMl : 1;
  return createNutrients((name) => {
    const value = per100g?.[name];
    if (value === undefined || gramsPerUnit === undefined) return null;
    return Math.round(value * gramsPerUnit * 100) / 100;
  });
}

export function createGenericFood(record: FoodRecord, category: Category): GenericFood {
  return {
    id: record.id,
    name: record.name,
    synonyms: record.synonyms ?? [],
    category,
    unit: record.unit,
    purchaseSize: { amountMilli: record.purchaseAmount * MILLI_PER_UNIT, unit: record.unit },
    gramsPerPiece: null,
    gramsPerSlice: null,
    gramsPerMl: null,
    ...record.estimatedWeights,
    allergens: record.allergens ?? [],
    per100: calculatePer100(record),
    nutrientSource: record.nutrientSource ?? null,
    storageLocation: record.storageLocation ?? 'pantry',
    shelfLifeDays: { pantry: null, fridge: null, freezer: null, opened: null, ...record.shelfLifeDays },
    needsFridgeAfterOpening: record.needsFridgeAfterOpening ?? record.storageLocation === 'fridge',
    shelfLifeSource: record.shelfLifeSource ?? null,
  };
}
