import type { Category } from '../product/category';
import type { Quantity } from '../quantity/quantity';

/** The fields of a list item that text can carry. */
export type ShoppingItemText = {
  /** In the user's own wording. */
  name: string;
  quantity: Quantity | null;
  /** The kind of piece that a `pcs` quantity counts, such as `demet` or `paket`. */
  unitLabel: string | null;
  note: string | null;
  category: Category;
};
