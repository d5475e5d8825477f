import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { moveOutlineRecord } from '../../../domain/outline';
import { removeQuestion } from '../../../domain/questions';
import { removeStep } from '../../../domain/steps';
import { useShopStore } from '../../../shared/contexts';
import { useSaveReporter } from '../../../shared/hooks/useSaveReporter';
import { useRootNavigation } from '../../../shared/routes';
import type { OutlineEntry } from '../services/listOutlineItems';

export interface OutlineActions {
  openEntry: (entry: Pick<OutlineEntry, 'kind' | 'id' | 'index'>) => void;
  addEntry: (kind: OutlineEntry['kind'], index: number) => void;
  moveEntry: (entryId: string, toIndex: number) => Promise<void>;
  deleteEntry: (entry: OutlineEntry) => void;
}

/** The result keeps its identity across edits, so it re-renders no row. */
export function useOutlineActions(procedureId: string): OutlineActions {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const store = useShopStore();
  const reportSave = useSaveReporter();

  return useMemo(() => {
    const openEntry: OutlineActions['openEntry'] = ({ kind, id, index }) => {
      if (!navigation.isFocused()) {
        return;
      }
      Keyboard.dismiss();
      if (kind === 'step') {
        navigation.navigate('StepEditor', { procedureId, stepId: id, stepIndex: index });
      } else {
        navigation.navigate('QuestionEditor', { procedureId, questionId: id });
      }
    };

    return {
      openEntry,
      addEntry: (kind, index) => openEntry({ kind, id: store.createId(), index }),
      moveEntry: async (entryId, toIndex) => {
        const isMoved = await reportSave(
          store.editProcedure(procedureId, (stored) => moveOutlineRecord(stored, entryId, toIndex)),
        );
        if (isMoved) {
          AccessibilityInfo.announceForAccessibility(
            t('editor.outline.moved', { number: toIndex + 1 }),
          );
        }
      },
      deleteEntry: ({ kind, id }) => {
        const removeRecord = kind === 'step' ? removeStep : removeQuestion;
        void reportSave(store.editProcedure(procedureId, (stored) => removeRecord(stored, id)));
      },
    };
  }, [navigation, procedureId, reportSave, store, t]);
}
