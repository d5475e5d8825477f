import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ConflictResolution,
  countOpenQuestions,
  createImportChoices,
  type ImportChoices,
} from '../../domain/import/importChoices';
import type { ImportPreview } from '../../domain/import/importPreview';

export interface ImportChoiceActions {
  toggleProcedure: (procedureId: string) => void;
  resolveConflicts: (procedureIds: readonly string[], resolution: ConflictResolution) => void;
  answerSamePerson: (learnerId: string, isSamePerson: boolean) => void;
}

interface ImportChoicesState {
  choices: ImportChoices;
  actions: ImportChoiceActions;
  /** Why the import cannot start yet; undefined once it can. */
  blockedReason: string | undefined;
}

export function useImportChoices(preview: ImportPreview): ImportChoicesState {
  const { t } = useTranslation();
  const [choices, setChoices] = useState(() =>
    createImportChoices(` ${t('importing.copySuffix')}`),
  );

  const actions = useMemo<ImportChoiceActions>(
    () => ({
      toggleProcedure: (procedureId) =>
        setChoices((previous) => {
          const skippedProcedureIds = new Set(previous.skippedProcedureIds);
          if (!skippedProcedureIds.delete(procedureId)) {
            skippedProcedureIds.add(procedureId);
          }
          return { ...previous, skippedProcedureIds };
        }),
      resolveConflicts: (procedureIds, resolution) =>
        setChoices((previous) => {
          const resolutionByProcedureId = new Map(previous.resolutionByProcedureId);
          procedureIds.forEach((id) => resolutionByProcedureId.set(id, resolution));
          return { ...previous, resolutionByProcedureId };
        }),
      answerSamePerson: (learnerId, isSamePerson) =>
        setChoices((previous) => ({
          ...previous,
          isSamePersonByLearnerId: new Map(previous.isSamePersonByLearnerId).set(
            learnerId,
            isSamePerson,
          ),
        })),
    }),
    [],
  );

  function getBlockedReason(): string | undefined {
    const skippedCount = choices.skippedProcedureIds.size;
    if (skippedCount > 0 && skippedCount === preview.procedures.length) {
      return t('importing.nothingTicked');
    }
    const count = countOpenQuestions(preview, choices);
    return count > 0 ? t('importing.openQuestions', { count }) : undefined;
  }

  return { choices, actions, blockedReason: getBlockedReason() };
}
