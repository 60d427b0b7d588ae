import type { Allergen } from '../product/allergen';

/** What an ingredient can be evidence of. */
export type Substance =
  | Allergen
  | 'lactose'
  | 'lactase'
  /** Flesh, and whatever else comes from a slaughtered animal: fat, stock, rennet, gelatine of stated origin. */
  | 'meat'
  | 'pork'
  /** Gelatine or collagen of unstated origin. */
  | 'gelatin'
  | 'carmine'
  /** Bee products, shellac and lanolin. */
  | 'animalSecretion'
  | 'alcohol'
  /** Non-nutritive sweeteners; polyols are not among them. */
  | 'sweetener';

export type Presence = 'contains' | 'mayContain';
