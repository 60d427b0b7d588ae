/** The reasons for which a retry of a contribution gets the same answer. */
export type RejectionReason =
  | 'noAccount'
  | 'invalidCredentials'
  | 'inStoreBarcode'
  | 'invalidBarcode'
  | 'otherProductType'
  | 'responseTooLarge'
  | 'editRefused';

/** `unavailable` stands for every temporary failure. */
export type ContributionFailure = RejectionReason | 'unavailable';
