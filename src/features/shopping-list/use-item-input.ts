import { useMemo, useState } from 'react';
import { createProductSuggester } from '../../domain/product/suggest-products';
import { parseItemDrafts } from '../../domain/shopping/parse-item-drafts';
import {
  type Completion,
  createCompletedDrafts,
  suggestCompletions,
} from '../../domain/shopping/suggest-completions';
import { shoppingListStrings } from '../../i18n/shopping-list';
import { householdProductsQuery } from '../../storage/queries/household-products';
import { useActiveHome, useStorageQuery } from '../data-access';
import { useAddItems } from './use-add-items';

export type ItemInput = ReturnType<typeof useItemInput>;

/** The state of the field that adds items. Text that is refused or fails to save stays in the field. */
export function useItemInput() {
  const addItems = useAddItems();
  const householdProducts = useStorageQuery(householdProductsQuery, useActiveHome().id);
  const suggestProducts = useMemo(() => createProductSuggester(householdProducts), [householdProducts]);
  const [{ text, error }, setField] = useState<{ text: string; error?: string }>({ text: '' });

  function submitText(submittedText: string): void {
    const result = parseItemDrafts(
      submittedText,
      householdProducts.map(({ name }) => name),
    );
    if (result.isValid) setField({ text: addItems(result.value) ? '' : submittedText });
    else setField({ text: submittedText, error: shoppingListStrings.inputErrors[result.cause] });
  }

  function changeText(newText: string): void {
    // Some keyboards insert a line break into a multiline field instead of submitting it.
    if (newText === `${text}\n`) submitText(text);
    else setField({ text: newText });
  }

  function chooseCompletion(completion: Completion): void {
    if (addItems(createCompletedDrafts(completion))) setField({ text: '' });
  }

  return {
    text,
    error,
    completions: suggestCompletions(text, suggestProducts),
    changeText,
    submitText,
    chooseCompletion,
  };
}
