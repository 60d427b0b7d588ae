import { useRef } from 'react';
import { stockListItems, stockProposals } from '../../commands/stock-proposals';
import { isIncluded } from '../../domain/stocking/stocking-proposal';
import { stockingStrings } from '../../i18n/stocking';
import { Button } from '../../ui/button';
import { useActiveHome, useExecuteCommand } from '../data-access';
import { checkSizes, type DraftReview } from './edit-request';

type StockButtonProps = { source: 'manual' | 'list'; review: DraftReview; onSaved: () => void };

/** Stocks the reviewed proposals once, however often it is pressed. */
export function StockButton({ source, review, onSaved }: StockButtonProps) {
  const homeId = useActiveHome().id;
  const executeCommand = useExecuteCommand();
  const isSaved = useRef(false);
  const { proposals } = review;
  const productCount = proposals.filter(isIncluded).length;

  function saveProposals(): void {
    if (isSaved.current || !checkSizes(review)) return;
    isSaved.current = executeCommand(
      source === 'list' ? stockListItems : stockProposals,
      { homeId, source, proposals },
      () => stockingStrings.productsAdded(productCount),
    ).isSaved;
    if (isSaved.current) onSaved();
  }

  return (
    <Button
      label={stockingStrings.addProducts(productCount)}
      isDisabled={productCount === 0}
      onPress={saveProposals}
    />
  );
}
