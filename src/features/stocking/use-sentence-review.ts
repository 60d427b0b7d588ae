import { useMemo } from 'react';
import { parseItemDrafts } from '../../domain/shopping/parse-item-drafts';
import { shoppingListStrings } from '../../i18n/shopping-list';
import { householdProductsQuery } from '../../storage/queries/household-products';
import { listItemDrafts } from '../../storage/queries/stocking-drafts';
import { useActiveHome, useConnection, useStorageQuery } from '../data-access';
import type { DraftReview } from './edit-request';
import { useDraftReview } from './use-draft-review';

/** Reads `text` as purchases. The review is empty for one name without an amount, which continues to Add Package. */
export function useSentenceReview(text: string): { review: DraftReview; error: string | null } {
  const connection = useConnection();
  const householdProducts = useStorageQuery(householdProductsQuery, useActiveHome().id);

  const { drafts, error } = useMemo(() => {
    const result = parseItemDrafts(
      text,
      householdProducts.map(({ name }) => name),
    );
    if (!result.isValid) {
      return {
        drafts: [],
        error: result.cause === 'tooManyItems' ? shoppingListStrings.inputErrors.tooManyItems : null,
      };
    }
    const isSentence = result.value.length > 1 || result.value.some(({ amount }) => amount !== null);
    // A correction stays while more text is typed, and ends when its own item is retyped.
    const items = result.value.map((item, index) => ({
      ...item,
      id: JSON.stringify([index, item.name, item.amount]),
    }));
    return { drafts: isSentence ? listItemDrafts(connection, items) : [], error: null };
  }, [connection, householdProducts, text]);

  return { review: useDraftReview('manual', drafts), error };
}
