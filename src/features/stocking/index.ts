export { checkSizes } from './edit-request';
export { createProposalEntries } from './proposal-entries';
export { ScanBatchPanel } from './scan-batch-panel';
export { useDraftReview } from './use-draft-review';
