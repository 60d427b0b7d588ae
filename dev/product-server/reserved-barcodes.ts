/** Barcodes that make the local product server fail. Each has a valid check digit. */
export const RESERVED_BARCODES = {
  /** HTTP 429 with an HTML body. */
  rateLimited: '8699900004298',
  /** HTTP 503 with an HTML body. */
  unavailable: '8699900005035',
  /** The normal reply after 10 seconds. */
  slow: '8699900004083',
  /** Unknown to a read; a write gets "Edit against edit rules". */
  editRefused: '8699900004038',
};
