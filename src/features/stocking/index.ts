export { checkSizes } from './edit-request';
export { ProposalCard } from './proposal-card';
export { ScanBatchPanel } from './scan-batch-panel';
export { useDraftReview } from './use-draft-review';
