import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import type { StockingDraft } from '../../domain/stocking/stocking-draft';
import {
  hasConvertibleSize,
  isIncluded,
  type StockingProposal,
} from '../../domain/stocking/stocking-proposal';
import { stockingStrings } from '../../i18n/stocking';
import { showToast } from '../../ui/toast/show-toast';

/** The proposals of one batch, and the function that corrects one of their drafts. */
export type DraftReview = { proposals: StockingProposal[]; changeDraft: (draft: StockingDraft) => void };

export type EditRequest = Pick<DraftReview, 'changeDraft'> & { proposal: StockingProposal };

// A route parameter cannot carry a callback.
let pendingRequest: EditRequest | null = null;

export function openDraftEditor(request: EditRequest): void {
  pendingRequest = request;
  Keyboard.dismiss();
  router.navigate('/edit-draft');
}

export function getEditRequest(): EditRequest | null {
  return pendingRequest;
}

export function clearEditRequest(request: EditRequest | null): void {
  if (pendingRequest === request) pendingRequest = null;
}

/** Returns whether every size can be stocked. Otherwise it opens the first one that cannot, and says why. */
export function checkSizes({ proposals, changeDraft }: DraftReview): boolean {
  const proposal = proposals.filter(isIncluded).find((candidate) => !hasConvertibleSize(candidate));
  if (!proposal) return true;
  showToast(stockingStrings.sizeNeeded(proposal.product.name));
  openDraftEditor({ proposal, changeDraft });
  return false;
}
