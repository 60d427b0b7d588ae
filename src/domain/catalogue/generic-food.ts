import type { Allergen } from '../product/allergen';
import type { Category } from '../product/category';
import type { Nutrients } from '../product/nutrients';
import type { Quantity, Unit } from '../quantity/quantity';
import type { StorageLocation } from './storage-location';

/** A kind of food or household good, without a brand. Unknown values are `null`. */
export type GenericFood = {
  /** Stored in product ids, so it never changes. */
  id: string;
  name: string;
  synonyms: readonly string[];
  category: Category;
  unit: Unit;
  /** The amount that is usually bought at once, in `unit`. */
  purchaseSize: Quantity;
  /** An estimate; in millilitres when `unit` is `ml`. */
  gramsPerPiece: number | null;
  /** An estimate. */
  gramsPerSlice: number | null;
  /** An estimate; the bulk density for grains and powders. */
  gramsPerMl: number | null;
  /** The allergens inherent to the food. A product can contain others, so an empty list proves nothing. */
  allergens: readonly Allergen[];
  /** Per 100 ml when `unit` is `ml`, otherwise per 100 g. */
  per100: Nutrients;
  /** `fdc:<FoodData Central id>` or `estimate`. */
  nutrientSource: string | null;
  /** Where the unopened food is usually kept. */
  storageLocation: StorageLocation;
  /** Conservative days from purchase at each location, and from opening. */
  shelfLifeDays: Record<StorageLocation | 'opened', number | null>;
  /** Whether `shelfLifeDays.opened` holds only in the fridge. */
  needsFridgeAfterOpening: boolean;
  /** `foodkeeper:<FoodKeeper id>` or `estimate`. */
  shelfLifeSource: string | null;
};
