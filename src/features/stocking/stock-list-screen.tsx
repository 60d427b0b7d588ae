import { useState } from 'react';
import { stockingStrings } from '../../i18n/stocking';
import { listShoppingItems } from '../../storage/queries/shopping-items';
import { listItemDrafts } from '../../storage/queries/stocking-drafts';
import { closeScreen } from '../../ui/close-screen';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenList } from '../../ui/screen-list';
import { SheetHeader } from '../../ui/sheet-screen';
import { useActiveHome, useConnection, useToday } from '../data-access';
import { createProposalEntries } from './proposal-entries';
import { StockButton } from './stock-button';
import { useDraftReview } from './use-draft-review';

/** Moves the checked items of the shopping list into the pantry. */
export function StockListScreen() {
  const connection = useConnection();
  const homeId = useActiveHome().id;
  const today = useToday();
  const [drafts] = useState(() => {
    const checkedItems = listShoppingItems(connection, { homeId, today }).filter((item) => item.isChecked);
    return listItemDrafts(connection, checkedItems);
  });
  const review = useDraftReview('list', drafts);
  const { listRef } = review;
  if (drafts.length === 0) return <NotFoundScreen />;

  return (
    <Screen isSheet>
      <SheetHeader title={stockingStrings.moveToPantry} />
      <ScreenList
        ref={listRef}
        entries={createProposalEntries(review)}
        footer={<StockButton source="list" review={review} onSaved={closeScreen} />}
      />
    </Screen>
  );
}
