import type { Category } from '../product/category';
import { deriveNamedProduct } from '../product/named-product';
import type { Product } from '../product/product';
import { formatShoppingAmount } from './format-shopping-list-text';
import type { ShoppingAmount } from './parse-shopping-amount';
import type { ShoppingItemText } from './shopping-item-text';

export const AUTOMATIC_REASONS = ['usedUp', 'expiring'] as const;

export type AutomaticReason = (typeof AUTOMATIC_REASONS)[number];

/** What the user asks for. */
export type ShoppingItemDraft = {
  /** For a typed name, the id that a product of that name has or would get. */
  productId: string;
  name: string;
  category: Category;
  amount: ShoppingAmount | null;
  note: string | null;
};

type ItemDetails = Pick<ShoppingItemDraft, 'amount' | 'note'>;

/** The id is derived, so that two phones that list the same product write the same row. */
export function getShoppingItemId(origin: 'automatic' | 'manual', homeId: string, productId: string): string {
  return `${origin}:${homeId}:${productId}`;
}

export function createProductDraft({
  id,
  name,
  category,
}: Pick<Product, 'id' | 'name' | 'category'>): ShoppingItemDraft {
  return { productId: id, name, category, amount: null, note: null };
}

export function createTextDraft({
  name,
  category,
  quantity,
  unitLabel,
  note,
}: ShoppingItemText): ShoppingItemDraft {
  const amount = quantity && { quantity, unitLabel };
  return { ...createProductDraft(deriveNamedProduct(name)), category, amount, note };
}

function joinNotes(notes: (string | null)[]): string | null {
  return [...new Set(notes.flatMap((note) => note?.split(', ') ?? []))].join(', ') || null;
}

/** Sums the amounts. An added amount in another unit is kept in the note. */
export function mergeItemDetails(listed: ItemDetails, added: ItemDetails): ItemDetails {
  const notes = [listed.note, added.note];
  if (!listed.amount || !added.amount)
    return { amount: listed.amount ?? added.amount, note: joinNotes(notes) };

  const { quantity, unitLabel } = added.amount;
  if (quantity.unit !== listed.amount.quantity.unit || unitLabel !== listed.amount.unitLabel) {
    return { amount: listed.amount, note: joinNotes([...notes, `+ ${formatShoppingAmount(added.amount)}`]) };
  }
  const amountMilli = listed.amount.quantity.amountMilli + quantity.amountMilli;
  return { amount: { quantity: { ...quantity, amountMilli }, unitLabel }, note: joinNotes(notes) };
}
