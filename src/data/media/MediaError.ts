import { isStorageFullError } from '../storageErrors';

export type MediaFailure = 'cancelled' | 'stepFull' | 'unreadable' | 'storageFull' | 'writeFailed';

export class MediaError extends Error {
  constructor(
    readonly failure: MediaFailure,
    message: string,
  ) {
    super(message);
  }
}

/** Classifies `error`. `fallback` stands for any error that does not name its own cause. */
export function getMediaFailure(error: unknown, fallback: MediaFailure): MediaFailure {
  if (error instanceof MediaError) {
    return error.failure;
  }
  return isStorageFullError(error) ? 'storageFull' : fallback;
}

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new MediaError('cancelled', 'signal was aborted');
  }
}
