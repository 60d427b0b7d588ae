export type TransferFailure =
  | 'foreignFile'
  | 'newerFormat'
  | 'wrongKind'
  | 'truncated'
  | 'altered'
  | 'invalidContent'
  | 'tooLarge'
  | 'missingChanges';

/** A container that is refused, when reading or when writing. */
export class TransferError extends Error {
  readonly failure: TransferFailure;

  constructor(failure: TransferFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

/** Resolves to `null` when `promise` rejects with `failure`. */
export async function catchFailure<Result>(
  promise: Promise<Result>,
  failure: TransferFailure,
): Promise<Result | null> {
  try {
    return await promise;
  } catch (error) {
    if (error instanceof TransferError && error.failure === failure) return null;
    throw error;
  }
}
