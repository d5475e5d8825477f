import type { TFunction } from 'i18next';
import { isStorageFullError } from '../../data/storageErrors';
import { listCompleteQuestions, type ProcedureContent } from '../../domain/procedureContent';
import type { AppSettings, Procedure, Step } from '../../domain/records';

export function joinDetails(details: readonly (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function getProcedureTitle(t: TFunction, { title }: Pick<Procedure, 'title'>): string {
  return title.trim() || t('common.untitledProcedure');
}

export function getStepTitle(
  t: TFunction,
  { title, index }: Pick<Step, 'title' | 'index'>,
): string {
  return title.trim() || t('common.stepNumber', { number: index + 1 });
}

export function getDeviceName(t: TFunction, { deviceName }: AppSettings): string {
  return deviceName || t('common.defaultDeviceName');
}

/** "5 steps · 2 questions". */
export function getContentSummary(t: TFunction, content: ProcedureContent): string {
  const questionCount = listCompleteQuestions(content).length;
  return joinDetails([
    t('common.stepCount', { count: content.steps.length }),
    questionCount > 0 && t('common.questionCount', { count: questionCount }),
  ]);
}

export function getSaveErrorMessage(t: TFunction, error: unknown): string {
  return t(isStorageFullError(error) ? 'common.saveError.storageFull' : 'common.saveError.unknown');
}
