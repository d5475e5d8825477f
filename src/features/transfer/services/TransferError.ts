import { isStorageFullError } from '../../../data/storageErrors';
import { ImportError } from '../../../domain/import/ImportError';

export type TransferFailure =
  | 'noWifi'
  | 'unreachable'
  /** The sender's code is past its lifetime. */
  | 'codeExpired'
  /** The sender closed the connection without answering the hello. */
  | 'codeRejected'
  | 'cancelled'
  | 'cancelledByPeer'
  | 'reviewTimedOut'
  | 'timedOut'
  | 'disconnected'
  | 'invalidData'
  | 'tooLarge'
  | 'insufficientSpace'
  /** Any other failure of this phone, such as a file or database error. */
  | 'unknown';

export class TransferError extends Error {
  constructor(
    readonly failure: TransferFailure,
    message: string,
  ) {
    super(message);
  }
}

export function getTransferFailure(error: unknown): TransferFailure {
  if (error instanceof TransferError) {
    return error.failure;
  }
  if (error instanceof ImportError) {
    const { reason } = error;
    return reason === 'tooLarge' || reason === 'insufficientSpace' ? reason : 'invalidData';
  }
  return isStorageFullError(error) ? 'insufficientSpace' : 'unknown';
}

/** For a `catch`: rethrows `error`, with another failure if `replacements` has one for it. */
export function rethrowAs(
  replacements: Partial<Record<TransferFailure, TransferFailure>>,
): (error: unknown) => never {
  return (error) => {
    const failure = replacements[getTransferFailure(error)];
    throw failure ? new TransferError(failure, String(error)) : error;
  };
}
