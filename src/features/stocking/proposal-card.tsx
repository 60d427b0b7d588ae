import { PagedRowCard } from '../../ui/paged-row-card';
import type { DraftReview } from './edit-request';
import { ProposalRow } from './proposal-row';

export function ProposalCard({ review: { proposals, changeDraft } }: { review: DraftReview }) {
  return (
    <PagedRowCard
      items={proposals}
      renderItem={(proposal) => (
        <ProposalRow key={proposal.draft.id} proposal={proposal} changeDraft={changeDraft} />
      )}
    />
  );
}
