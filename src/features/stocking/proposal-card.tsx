import { useState } from 'react';
import { stockingStrings } from '../../i18n/stocking';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import type { DraftReview } from './edit-request';
import { ProposalRow } from './proposal-row';

/** The card is part of a scrolling form and is not virtualised, so a pasted list renders in pages. */
const PAGE_ROW_COUNT = 50;

export function ProposalCard({ review: { proposals, changeDraft } }: { review: DraftReview }) {
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  return (
    <RowCard>
      {proposals.slice(0, rowCount).map((proposal) => (
        <ProposalRow key={proposal.draft.id} proposal={proposal} changeDraft={changeDraft} />
      ))}
      {proposals.length > rowCount && (
        <Button
          variant="text"
          label={stockingStrings.showMore(proposals.length - rowCount)}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </RowCard>
  );
}
