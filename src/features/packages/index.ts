export { EstimateField } from './estimate-field';
export { ExpiryField } from './expiry-field';
export { createExpiryInput, createExpirySchema } from './expiry-schema';
export { PackageCountField } from './package-count-field';
export { SameTripField } from './same-trip-field';
export { usePastExpiryCheck } from './use-past-expiry-check';
