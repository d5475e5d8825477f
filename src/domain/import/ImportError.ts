export type ImportErrorReason =
  'damaged' | 'notBackup' | 'newerVersion' | 'tooLarge' | 'insufficientSpace';

/** Input from a file or another phone was refused, and nothing was changed. */
export class ImportError extends Error {
  constructor(
    readonly reason: ImportErrorReason,
    message: string,
  ) {
    super(message);
  }
}
