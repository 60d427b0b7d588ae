import type { RefObject } from 'react';
import type { StockingDraft } from '../../domain/stocking/stocking-draft';
import { needsSizeCorrection, type StockingProposal } from '../../domain/stocking/stocking-proposal';
import { stockingStrings } from '../../i18n/stocking';
import { createRequestRoute } from '../../ui/create-request-route';
import { showToast } from '../../ui/toast/show-toast';
import { scrollToEntry, type VirtualListRef } from '../../ui/virtual-list';

/** The proposals of one batch, the function that corrects one of their drafts, and the list that shows them. */
export type DraftReview = {
  proposals: StockingProposal[];
  changeDraft: (draft: StockingDraft) => void;
  listRef: RefObject<VirtualListRef | null>;
};

export type EditRequest = Pick<DraftReview, 'changeDraft'> & { proposal: StockingProposal };

export const { openRoute: openDraftEditor, useRequest: useEditRequest } =
  createRequestRoute<EditRequest>('/edit-draft');

export function getProposalKey({ draft }: StockingProposal): string {
  return `proposal/${draft.id}`;
}

/** Returns whether every size can be stocked. Otherwise it scrolls to the first one that cannot, opens it and says why. */
export function checkSizes({ proposals, changeDraft, listRef }: DraftReview): boolean {
  const proposal = proposals.find(needsSizeCorrection);
  if (!proposal) return true;
  if (listRef.current) scrollToEntry(listRef.current, getProposalKey(proposal));
  showToast(stockingStrings.sizeNeeded(proposal.product.name));
  openDraftEditor({ proposal, changeDraft });
  return false;
}
