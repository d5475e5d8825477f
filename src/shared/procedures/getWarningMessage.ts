import type { TFunction } from 'i18next';
import { getWarningText } from '../../domain/notes';
import type { StepFields } from '../../domain/steps';

/** The text that readers see or hear for a highlighted `step`. It is never empty. */
export function getWarningMessage(t: TFunction, step: StepFields): string {
  return getWarningText(step) || t('common.warning.fallback');
}
