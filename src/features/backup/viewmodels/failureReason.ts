import { isStorageFullError } from '../../../data/storageErrors';
import { ImportError, type ImportErrorReason } from '../../../domain/import/ImportError';

export type FailureReason = ImportErrorReason | 'unknown';

export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof ImportError) {
    return error.reason;
  }
  return isStorageFullError(error) ? 'insufficientSpace' : 'unknown';
}
