import { useRef } from 'react';
import { stockListItems, stockProposals } from '../../commands/stock-proposals';
import { isIncluded } from '../../domain/stocking/stocking-proposal';
import { stockingStrings } from '../../i18n/stocking';
import { Button } from '../../ui/button';
import { closeScreen } from '../../ui/close-screen';
import { useActiveHome, useExecuteCommand } from '../data-access';
import { checkSizes, type DraftReview } from './edit-request';

/** Stocks the reviewed proposals once, and closes the screen. */
export function StockButton({ source, review }: { source: 'manual' | 'list'; review: DraftReview }) {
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
    if (isSaved.current) closeScreen();
  }

  return (
    <Button
      label={stockingStrings.addProducts(productCount)}
      isDisabled={productCount === 0}
      onPress={saveProposals}
    />
  );
}
