import { createCardEntries, type ListEntry } from '../../ui/list-entries';
import { type DraftReview, getProposalKey } from './edit-request';
import { ProposalRow } from './proposal-row';

/** The list that shows these entries takes `review.listRef` as its ref. */
export function createProposalEntries({ proposals, changeDraft }: DraftReview): ListEntry[] {
  return createCardEntries({
    type: 'proposal',
    items: proposals,
    getKey: getProposalKey,
    renderItem: (proposal) => <ProposalRow proposal={proposal} changeDraft={changeDraft} />,
  });
}
