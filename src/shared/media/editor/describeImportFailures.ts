import type { TFunction } from 'i18next';
import type { GalleryFailure } from '../../../data/media/importGalleryFiles';

const SKIP_FAILURES = ['tooLong', 'unreadable', 'stepFull'] as const;

/** One paragraph for each kind of failure, and an empty string for none. */
export function describeImportFailures(t: TFunction, failures: readonly GalleryFailure[]): string {
  const skipMessages = SKIP_FAILURES.map((skipFailure) => {
    const count = failures.filter((failure) => failure === skipFailure).length;
    return count > 0 && t(`media.skipped.${skipFailure}`, { count });
  });
  return [
    ...skipMessages,
    failures.includes('storageFull') && t('common.saveError.storageFull'),
    failures.includes('writeFailed') && t('common.saveError.unknown'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
