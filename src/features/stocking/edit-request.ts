import type { StockingDraft } from '../../domain/stocking/stocking-draft';
import {
  hasConvertibleSize,
  isIncluded,
  type StockingProposal,
} from '../../domain/stocking/stocking-proposal';
import { stockingStrings } from '../../i18n/stocking';
import { createRequestRoute } from '../../ui/create-request-route';
import { showToast } from '../../ui/toast/show-toast';

/** The proposals of one batch, and the function that corrects one of their drafts. */
export type DraftReview = { proposals: StockingProposal[]; changeDraft: (draft: StockingDraft) => void };

export type EditRequest = Pick<DraftReview, 'changeDraft'> & { proposal: StockingProposal };

export const { openRoute: openDraftEditor, useRequest: useEditRequest } =
  createRequestRoute<EditRequest>('/edit-draft');

/** Returns whether every size can be stocked. Otherwise it opens the first one that cannot, and says why. */
export function checkSizes({ proposals, changeDraft }: DraftReview): boolean {
  const proposal = proposals.filter(isIncluded).find((candidate) => !hasConvertibleSize(candidate));
  if (!proposal) return true;
  showToast(stockingStrings.sizeNeeded(proposal.product.name));
  openDraftEditor({ proposal, changeDraft });
  return false;
}
